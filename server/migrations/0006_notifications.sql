CREATE TYPE notification_kind AS ENUM (
    'new_collab', 'release', 'event_open', 'event_result', 'like', 'comment', 'follow', 'chat',
    'trade', 'listing_alert', 'moderation'
);

-- What a notification says, stored once for all of its recipients.
CREATE TABLE notification_contents (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- The notification's ID in the API.
    public_id uuid NOT NULL DEFAULT gen_random_uuid(),
    deduplication_key text NOT NULL CONSTRAINT notification_contents_key_unique UNIQUE,
    kind notification_kind NOT NULL,
    -- The template's patterns and their parameters, rendered on read.
    message jsonb NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    -- The record that caused the notification, when that is not the target.
    source_type text,
    source_id uuid,
    actor_id uuid,
    logo_id uuid,
    thumbnail_id uuid,
    last_sent_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT notification_contents_source_complete CHECK ((source_type IS NULL) = (source_id IS NULL))
);

CREATE INDEX notification_contents_target_index ON notification_contents (target_id);
CREATE INDEX notification_contents_source_index ON notification_contents (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX notification_contents_actor_index ON notification_contents (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notification_contents_expiry_index ON notification_contents (last_sent_at);

-- One row per recipient. It has no foreign key, because a fan-out would look up and lock the
-- referenced rows once per recipient.
CREATE TABLE notifications (
    content_id bigint NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    PRIMARY KEY (content_id, user_id)
);

CREATE INDEX notifications_user_index ON notifications (user_id, created_at, content_id);

-- Lets a fan-out exclude these users without reading the row of every recipient.
CREATE INDEX users_inactive_index ON users (id) WHERE status = 'suspended' OR deleted_at IS NOT NULL;

-- Notifications older than this time have expired.
CREATE FUNCTION get_notification_expiry_cutoff() RETURNS timestamptz
LANGUAGE sql STABLE
RETURN now() - interval '90 days';

-- The notifications that their recipients can see.
CREATE VIEW visible_notifications AS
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
    AND (content.actor_id IS NULL OR can_view_user(notification.user_id, content.actor_id));

-- Returns at most one row. Unlike a join with the view, it always uses the primary key, also while
-- a fan-out outdates the table's statistics.
CREATE FUNCTION find_unread_notification(content_id bigint, user_id uuid) RETURNS SETOF visible_notifications
LANGUAGE sql STABLE ROWS 1 AS $$
    SELECT * FROM visible_notifications WHERE content_id = $1 AND user_id = $2 AND read_at IS NULL LIMIT 1
$$;

CREATE FUNCTION describe_notification(notification visible_notifications) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'reference', (notification).reference,
    'message', (notification).message,
    'actor', describe_user((notification).actor_id),
    'logo', describe_image((notification).logo_id),
    'thumbnail', describe_image((notification).thumbnail_id),
    'createdAt', (notification).created_at,
    'readAt', (notification).read_at
);

CREATE TYPE fan_out_state AS ENUM ('running', 'stopped', 'finished');

-- The progress of a fan-out. The row outlives its content, so that the fan-out never runs again.
CREATE TABLE notification_fan_outs (
    deduplication_key text PRIMARY KEY,
    target_id uuid NOT NULL,
    template_name text NOT NULL,
    state fan_out_state NOT NULL DEFAULT 'running',
    -- The cursor: the audience is processed up to and including this ID.
    last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
    notified_count integer NOT NULL DEFAULT 0
);

CREATE INDEX notification_fan_outs_target_index ON notification_fan_outs (target_id);

CREATE FUNCTION count_notified_users(target_id uuid, template_name text) RETURNS integer
LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(sum(fan_out.notified_count), 0)
    FROM notification_fan_outs AS fan_out
    WHERE fan_out.target_id = count_notified_users.target_id
        AND fan_out.template_name = count_notified_users.template_name
);

-- A kind without a row is enabled.
CREATE TABLE disabled_notification_kinds (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind notification_kind NOT NULL,
    PRIMARY KEY (user_id, kind)
);

CREATE TYPE push_platform AS ENUM ('ios', 'android');

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    platform push_platform NOT NULL,
    language text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX push_tokens_user_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_index ON push_tokens (session_id);

-- The reminders that a device has scheduled locally.
CREATE TABLE device_reminders (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    kind notification_kind NOT NULL,
    target_id uuid NOT NULL,
    fires_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, kind, target_id)
);

-- False when the recipient disabled the notification's kind, or when the session's device raises a
-- reminder of its own at about the same time. A reminder for an outdated time suppresses nothing.
CREATE FUNCTION should_alert_session(alerted_session_id uuid, notification visible_notifications) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN NOT EXISTS (
        SELECT FROM disabled_notification_kinds WHERE user_id = notification.user_id AND kind = notification.kind
    ) AND NOT EXISTS (
        SELECT FROM device_reminders
        WHERE session_id = alerted_session_id AND kind = notification.kind AND target_id = notification.target_id
            AND kind IN ('release', 'event_open')
            AND notification.created_at - fires_at BETWEEN interval '-1 minute' AND interval '5 minutes'
    );
END $$;
