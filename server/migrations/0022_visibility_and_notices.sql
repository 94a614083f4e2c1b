-- Notices about a hidden comment or message

-- The owner reads these notices also while the content's post or thread is invisible to them.
CREATE FUNCTION can_view_hidden_content(viewer_id uuid, content_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM moderation_cases WHERE target_id = content_id AND owner_id = viewer_id);
END $$;

CREATE OR REPLACE FUNCTION can_view_target(viewer_id uuid, target_type text, target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    CASE target_type
        WHEN 'user' THEN RETURN can_view_user(viewer_id, target_id);
        WHEN 'brand' THEN RETURN can_view_brand(viewer_id, target_id);
        WHEN 'collab' THEN RETURN can_view_collab(viewer_id, target_id);
        WHEN 'event' THEN RETURN can_view_event(viewer_id, target_id);
        WHEN 'post' THEN RETURN can_view_post(viewer_id, target_id);
        WHEN 'comment' THEN RETURN can_view_comment(viewer_id, target_id);
        WHEN 'listing' THEN RETURN can_view_listing(viewer_id, target_id);
        WHEN 'thread' THEN RETURN can_view_thread(viewer_id, target_id);
        WHEN 'message' THEN RETURN can_view_message(viewer_id, target_id);
        WHEN 'trade' THEN RETURN can_view_trade(viewer_id, target_id);
        WHEN 'article' THEN RETURN can_view_article(viewer_id, target_id);
        WHEN 'hidden_content' THEN RETURN can_view_hidden_content(viewer_id, target_id);
    END CASE;
END $$;

-- The deduplication key of a notice ends with the ID of its action.
UPDATE notification_contents AS content
SET target_type = 'hidden_content', target_id = cases.target_id
FROM moderation_actions AS entry JOIN moderation_cases AS cases USING (target_id)
WHERE content.kind = 'moderation' AND split_part(content.deduplication_key, ':', 5) = entry.id::text
    AND entry.action IN ('hide', 'reject_appeal') AND cases.target_type IN ('comment', 'message');

-- Hidden members in chats and trades

-- The chats and trades of a hidden member continue, so their notifications arrive without a name.
CREATE FUNCTION can_receive_from_actor(recipient_id uuid, actor_id uuid, kind notification_kind) RETURNS boolean
LANGUAGE sql STABLE
RETURN can_view_user(recipient_id, actor_id) OR (
    kind IN ('chat', 'trade') AND get_participant_status(actor_id) = 'active' AND NOT is_blocked(recipient_id, actor_id)
);

CREATE OR REPLACE VIEW visible_notifications AS
SELECT
    notification.content_id, notification.user_id, notification.created_at, notification.read_at,
    content.kind, content.target_id,
    jsonb_build_object(
        'id', content.public_id,
        'kind', content.kind,
        'targetType', content.target_type,
        'targetId', content.target_id
    ) AS reference,
    content.message, content.actor_id, content.logo_id, content.thumbnail_id
FROM notifications AS notification
JOIN notification_contents AS content ON content.id = notification.content_id
WHERE notification.created_at > get_notification_expiry_cutoff()
    AND can_view_target(notification.user_id, content.target_type, content.target_id)
    AND (content.source_id IS NULL OR can_view_target(notification.user_id, content.source_type, content.source_id))
    AND (content.actor_id IS NULL OR can_receive_from_actor(notification.user_id, content.actor_id, content.kind));

CREATE OR REPLACE FUNCTION describe_notification(notification visible_notifications) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'reference', (notification).reference,
    'message', (notification).message,
    'actor', CASE WHEN (notification).actor_id IS NOT NULL
        THEN describe_visible_user((notification).user_id, (notification).actor_id) END,
    'logo', describe_image((notification).logo_id),
    'thumbnail', describe_image((notification).thumbnail_id),
    'createdAt', (notification).created_at,
    'readAt', (notification).read_at
);

-- Postponed openings and releases

-- Lets the notification fan_out_key be sent again as a new one. Its recipients keep the earlier one.
CREATE FUNCTION reset_fan_out(fan_out_key text) RETURNS void
LANGUAGE sql AS $$
    DELETE FROM notification_fan_outs WHERE deduplication_key = fan_out_key;
    UPDATE notification_contents SET deduplication_key = fan_out_key || ':' || id WHERE deduplication_key = fan_out_key;
$$;

SELECT reset_fan_out(deduplication_key) FROM notification_fan_outs
WHERE (template_name = 'event_opened' AND target_id IN (SELECT id FROM events WHERE starts_at > now()))
    OR (template_name = 'collab_released' AND target_id IN (SELECT id FROM collabs WHERE release_at > now()));

-- The reported photos of deleted content

-- Of upload_ids, restricts to moderators those that only reports hold. The
-- purpose 'chat' makes an image private, and the job MakeImageFilesPrivate moves its files.
CREATE FUNCTION restrict_reported_images(upload_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
    WITH reported AS (
        SELECT image_id FROM image_attachments WHERE image_id = ANY (upload_ids)
        GROUP BY image_id HAVING bool_and(owner_type = 'report')
    ), cleared_messages AS (
        UPDATE messages SET image_id = NULL WHERE image_id IN (SELECT image_id FROM reported)
    ), cleared_trades AS (
        UPDATE trades SET image_id = NULL WHERE image_id IN (SELECT image_id FROM reported) RETURNING id
    ), cleared_notifications AS (
        UPDATE notification_contents SET thumbnail_id = NULL WHERE target_id IN (SELECT id FROM cleared_trades)
    ), restricted AS (
        UPDATE images SET purpose = 'chat' WHERE id IN (SELECT image_id FROM reported) AND purpose = 'public'
        RETURNING id
    )
    INSERT INTO jobs (kind, payload)
    SELECT 'make_image_files_private', jsonb_build_object('image_id', id) FROM restricted
$$;

SELECT restrict_reported_images(ARRAY(
    SELECT id FROM images JOIN image_attachments ON image_id = id
    WHERE owner_type = 'report' AND (uploader_id IS NULL OR released_at IS NULL)
));

-- Search by published collabs only

CREATE OR REPLACE FUNCTION set_listing_search_text() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := concat_ws(
        ' ',
        (SELECT build_search_text(NEW.title, name, name_ko) FROM categories WHERE id = NEW.category_id),
        (SELECT search_text FROM collabs WHERE id = NEW.collab_id AND published_at <= now())
    );
    RETURN NEW;
END $$;

CREATE OR REPLACE FUNCTION set_post_search_text() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := concat_ws(
        ' ',
        build_search_text(NEW.caption),
        (SELECT string_agg(search_text, ' ') FROM collabs WHERE id = ANY (NEW.collab_ids) AND published_at <= now())
    );
    RETURN NEW;
END $$;

-- Enqueues the jobs RefreshSearchText of a collab, to run when its published_at takes effect.
CREATE FUNCTION schedule_collab_search_refresh(collab collabs) RETURNS void
LANGUAGE sql AS $$
    INSERT INTO jobs (kind, payload, run_at)
    SELECT 'refresh_search_text', jsonb_build_object('scope', scope, 'renamed_id', collab.id),
        greatest(collab.published_at, now())
    FROM unnest(ARRAY['collab_listings', 'collab_posts']) AS scope
$$;

CREATE FUNCTION refresh_search_on_publication() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM schedule_collab_search_refresh(NEW);
    RETURN NULL;
END $$;

-- No listing or post links a collab before its first publication.
CREATE TRIGGER collabs_refresh_search_on_publication
    AFTER UPDATE OF published_at ON collabs
    FOR EACH ROW WHEN (OLD.published_at IS DISTINCT FROM NEW.published_at AND NEW.unpublished_at IS NOT NULL)
    EXECUTE FUNCTION refresh_search_on_publication();

-- Assigning search_text fires the trigger that recomputes it.
UPDATE listings SET search_text = ''
WHERE collab_id IN (SELECT id FROM collabs WHERE (published_at <= now()) IS NOT TRUE);

UPDATE posts SET search_text = ''
WHERE id IN (
    SELECT post_id FROM post_tags JOIN collabs ON collabs.id = collab_id WHERE (published_at <= now()) IS NOT TRUE
);

SELECT schedule_collab_search_refresh(collabs) FROM collabs WHERE published_at > now() AND unpublished_at IS NOT NULL;
