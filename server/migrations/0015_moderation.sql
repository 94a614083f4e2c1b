-- Targets

CREATE TYPE report_target_type AS ENUM ('post', 'comment', 'listing', 'user', 'message', 'review', 'reply', 'trade');

CREATE FUNCTION get_target_table_name(target_type report_target_type) RETURNS text
LANGUAGE sql STABLE
RETURN CASE target_type WHEN 'reply' THEN 'review_replies' ELSE target_type::text || 's' END;

-- Every reportable record. counterpart_id is the other party of a message, review, reply or trade.
-- parent_id is the post of a comment, the thread of a message or trade, or the trade of a review or reply.
CREATE VIEW report_targets (
    target_type, id, owner_id, counterpart_id, parent_id, hidden_at, title, text, price_krw, rating, image_ids
) AS
SELECT 'post'::report_target_type, id, author_id, NULL::uuid, NULL::uuid, hidden_at,
    NULL::text, caption, NULL::integer, NULL::integer, image_ids
FROM posts
UNION ALL
SELECT 'comment', id, author_id, NULL, post_id, hidden_at, NULL, body, NULL, NULL, '{}'
FROM comments
UNION ALL
SELECT 'listing', id, seller_id, NULL, NULL, hidden_at, title, description, price_krw, NULL, image_ids
FROM listings WHERE deleted_at IS NULL
UNION ALL
SELECT 'user', id, id, NULL, NULL, hidden_at, nickname, bio, NULL, NULL, array_remove(ARRAY[avatar_image_id], NULL)
FROM users WHERE registered_at IS NOT NULL AND deleted_at IS NULL
UNION ALL
SELECT 'message', messages.id, sender_id, get_partner_id(sender_id, threads), thread_id, hidden_at,
    NULL, text, NULL, NULL, array_remove(ARRAY[image_id], NULL)
FROM messages JOIN threads ON threads.id = thread_id WHERE sender_id IS NOT NULL
UNION ALL
SELECT 'review', id, from_user_id, to_user_id, trade_id, hidden_at, NULL, comment, NULL, rating, '{}'
FROM reviews
UNION ALL
SELECT 'reply', review_replies.id, to_user_id, from_user_id, trade_id, review_replies.hidden_at,
    NULL, body, NULL, NULL, '{}'
FROM review_replies JOIN reviews ON reviews.id = review_id
UNION ALL
SELECT 'trade', trades.id, trades.seller_id, buyer_id, threads.id, NULL,
    title, NULL, price_krw, NULL, array_remove(ARRAY[image_id], NULL)
FROM trades LEFT JOIN threads USING (listing_id, buyer_id);

-- Every field is null for a missing or deleted target.
CREATE FUNCTION find_report_target(requested_type report_target_type, target_id uuid) RETURNS report_targets
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT report_targets FROM report_targets WHERE target_type = requested_type AND id = target_id);
END $$;

-- Reports, appeals and actions take this lock first, so each sees every earlier one.
CREATE FUNCTION lock_report_target(target_type report_target_type, target_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('SELECT FROM %I WHERE id = $1 FOR NO KEY UPDATE', get_target_table_name(target_type))
    USING target_id;
END $$;

CREATE FUNCTION set_target_hidden(target_type report_target_type, target_id uuid, is_hidden boolean) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'UPDATE %I SET hidden_at = CASE WHEN $2 THEN coalesce(hidden_at, now()) END WHERE id = $1',
        get_target_table_name(target_type)
    ) USING target_id, is_hidden;
END $$;

-- Checks visibility as an anonymous visitor, so that a block prevents no report.
CREATE FUNCTION can_report_target(reporter_id uuid, target report_targets) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN CASE target.target_type
        WHEN 'trade' THEN target.counterpart_id = reporter_id
        WHEN 'message' THEN target.counterpart_id = reporter_id AND target.hidden_at IS NULL
        WHEN 'review' THEN target.hidden_at IS NULL
            AND (target.counterpart_id = reporter_id OR can_view_user(NULL, target.counterpart_id))
        WHEN 'reply' THEN can_view_content(NULL, target.owner_id, target.hidden_at)
        WHEN 'user' THEN can_view_user(NULL, target.id) OR EXISTS (
            SELECT FROM threads WHERE (buyer_id, seller_id) IN ((reporter_id, target.id), (target.id, reporter_id))
        )
        ELSE can_view_target(NULL, target.target_type::text, target.id)
    END;
END $$;

-- Cases

-- One row per target that was reported or acted on. It outlives the target.
CREATE TABLE moderation_cases (
    target_id uuid PRIMARY KEY,
    target_type report_target_type NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    -- The times of the oldest open report and pending appeal. refresh_case_times maintains them.
    reported_at timestamptz,
    appealed_at timestamptz,
    -- Null unless the case is in the queue.
    opened_at timestamptz GENERATED ALWAYS AS (least(reported_at, appealed_at)) STORED
);

CREATE INDEX moderation_cases_queue_index ON moderation_cases (opened_at, target_id) WHERE opened_at IS NOT NULL;
CREATE INDEX moderation_cases_owner_index ON moderation_cases (owner_id);

CREATE TYPE report_reason AS ENUM ('spam', 'scam', 'counterfeit', 'abuse', 'other');
CREATE TYPE report_state AS ENUM ('open', 'actioned', 'dismissed');

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_id uuid NOT NULL REFERENCES moderation_cases,
    -- Null for a report by the term list, which has matched_terms instead.
    reporter_id uuid REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    closed_at timestamptz,
    reason report_reason NOT NULL,
    state report_state NOT NULL DEFAULT 'open',
    matched_terms text[] NOT NULL,
    details text,
    -- The target as it was when reported; null once the copy has expired.
    content jsonb,
    CONSTRAINT reports_reporter_unique UNIQUE (target_id, reporter_id),
    CONSTRAINT reports_have_source CHECK ((reporter_id IS NULL) <> (matched_terms = '{}')),
    CONSTRAINT reports_closure_complete CHECK ((state = 'open') = (closed_at IS NULL))
);

CREATE INDEX reports_reporter_index ON reports (reporter_id, created_at);
CREATE INDEX reports_expiry_index ON reports (closed_at) WHERE content IS NOT NULL;

CREATE TYPE restriction_kind AS ENUM ('hidden', 'suspended');
CREATE TYPE appeal_state AS ENUM ('pending', 'accepted', 'rejected');

-- One period in which a target is hidden or a user is suspended, with its single appeal.
CREATE TABLE restrictions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_id uuid NOT NULL REFERENCES moderation_cases,
    created_at timestamptz NOT NULL DEFAULT now(),
    lifted_at timestamptz,
    appealed_at timestamptz,
    kind restriction_kind NOT NULL,
    appeal_state appeal_state,
    -- The moderator's reason; null for an auto-hide that no moderator has confirmed.
    reason text,
    appeal_text text,
    appeal_response text,
    CONSTRAINT restrictions_appeal_complete CHECK (num_nulls(appealed_at, appeal_state, appeal_text) IN (0, 3))
);

CREATE INDEX restrictions_target_index ON restrictions (target_id);
CREATE UNIQUE INDEX restrictions_active_unique ON restrictions (target_id, kind) WHERE lifted_at IS NULL;

CREATE TYPE moderation_action AS ENUM ('hide', 'dismiss', 'restore', 'suspend', 'reinstate', 'void', 'reject_appeal');

-- The audit log. An auto-hide has neither a moderator nor a reason.
CREATE TABLE moderation_actions (
    id uuid PRIMARY KEY,
    target_id uuid NOT NULL REFERENCES moderation_cases,
    moderator_id uuid REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    action moderation_action NOT NULL,
    reason text,
    CONSTRAINT moderation_actions_have_reason CHECK ((moderator_id IS NULL) = (reason IS NULL))
);

CREATE INDEX moderation_actions_newest_index ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_target_index ON moderation_actions (target_id);

CREATE FUNCTION refresh_case_times() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE moderation_cases AS cases
    SET reported_at = (SELECT min(created_at) FROM reports WHERE target_id = cases.target_id AND state = 'open'),
        appealed_at = (
            SELECT min(appealed_at) FROM restrictions WHERE target_id = cases.target_id AND appeal_state = 'pending'
        )
    WHERE target_id IN (SELECT target_id FROM changed_rows);
    RETURN NULL;
END $$;

CREATE TRIGGER reports_open_case
    AFTER INSERT ON reports REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION refresh_case_times();

CREATE TRIGGER reports_refresh_case
    AFTER UPDATE ON reports REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION refresh_case_times();

CREATE TRIGGER restrictions_refresh_case
    AFTER UPDATE ON restrictions REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION refresh_case_times();

-- Copies

CREATE FUNCTION copy_report_target(target report_targets) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'title', (target).title,
    'text', nullif((target).text, ''),
    'priceKrw', (target).price_krw,
    'rating', (target).rating,
    'imageIds', (target).image_ids
);

-- An array of ContextLine: a comment's post, a review's reply, a reply's review, or the 10 messages
-- before a message or a dispute.
CREATE FUNCTION copy_report_context(target report_targets) RETURNS jsonb
LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(
        jsonb_agg(
            jsonb_build_object('isByOwner', author_id = (target).owner_id, 'text', text, 'createdAt', created_at)
            ORDER BY created_at
        ),
        '[]'
    )
    FROM (
        SELECT author_id, caption, created_at FROM posts WHERE id = (target).parent_id AND caption <> ''
        UNION ALL
        SELECT to_user_id, body, review_replies.created_at
        FROM review_replies JOIN reviews ON reviews.id = review_id WHERE review_id = (target).id
        UNION ALL
        SELECT from_user_id, comment, reviews.created_at
        FROM review_replies JOIN reviews ON reviews.id = review_id
        WHERE review_replies.id = (target).id AND comment IS NOT NULL
        UNION ALL (
            SELECT sender_id, text, created_at FROM messages
            WHERE thread_id = (target).parent_id AND text IS NOT NULL
                AND sequence < ALL (SELECT sequence FROM messages WHERE id = (target).id)
            ORDER BY sequence DESC
            LIMIT 10
        )
    ) AS lines (author_id, text, created_at)
);

CREATE FUNCTION create_case(target report_targets) RETURNS void
LANGUAGE sql AS $$
    INSERT INTO moderation_cases (target_id, target_type, owner_id)
    SELECT target.id, target.target_type, target.owner_id WHERE target.id IS NOT NULL
    ON CONFLICT DO NOTHING
$$;

-- Only a member's report discloses the context to moderators.
CREATE FUNCTION insert_report(
    target report_targets, reporter_id uuid, reason report_reason, details text, matched_terms text[]
) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    report_id uuid := gen_random_uuid();
    content jsonb := copy_report_target(target);
BEGIN
    IF reporter_id IS NOT NULL THEN
        content := content || jsonb_build_object('context', copy_report_context(target));
    END IF;
    PERFORM create_case(target);
    INSERT INTO reports (id, target_id, reporter_id, reason, details, matched_terms, content)
    VALUES (report_id, target.id, reporter_id, reason, details, matched_terms, content);
    INSERT INTO image_attachments (owner_type, owner_id, image_id)
    SELECT DISTINCT 'report', report_id, unnest(target.image_ids);
END $$;

CREATE FUNCTION can_view_report_images(viewer_id uuid, report_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM users WHERE id = viewer_id AND 'moderator' = ANY (roles));

-- Removes a deleted user's nickname from copies, and what they wrote in reports and appeals.
CREATE FUNCTION anonymize_moderation_records() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE reports SET content = content - 'title' WHERE target_id = NEW.id;
    UPDATE reports SET details = NULL WHERE reporter_id = NEW.id AND details IS NOT NULL;
    UPDATE restrictions SET appealed_at = NULL, appeal_state = NULL, appeal_text = NULL, appeal_response = NULL
    WHERE appealed_at IS NOT NULL AND target_id IN (SELECT target_id FROM moderation_cases WHERE owner_id = NEW.id);
    RETURN NULL;
END $$;

CREATE TRIGGER users_anonymize_moderation_records
    AFTER UPDATE OF deleted_at ON users
    FOR EACH ROW WHEN (OLD.deleted_at IS NULL AND NEW.deleted_at IS NOT NULL)
    EXECUTE FUNCTION anonymize_moderation_records();

-- The term list

CREATE TABLE moderation_terms (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now(),
    text text NOT NULL,
    search_text text NOT NULL GENERATED ALWAYS AS (build_search_text(text)) STORED,
    CONSTRAINT moderation_terms_text_unique UNIQUE (search_text),
    CONSTRAINT moderation_terms_length_valid CHECK (length(search_text) BETWEEN 2 AND 200)
);

-- Costs one scan of the term list, and no normalization while the list is empty.
CREATE FUNCTION find_matching_terms(VARIADIC fields text[]) RETURNS text[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
    normalized_text text;
BEGIN
    IF NOT EXISTS (SELECT FROM moderation_terms) THEN
        RETURN '{}';
    END IF;
    normalized_text := build_search_text(VARIADIC fields);
    RETURN ARRAY(SELECT text FROM moderation_terms WHERE strpos(normalized_text, search_text) > 0 ORDER BY text);
END $$;

-- The trigger's argument is the target type. An edit is reported only for a term that it adds.
CREATE FUNCTION report_matching_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    target report_targets := find_report_target(TG_ARGV[0]::report_target_type, NEW.id);
    terms text[] := find_matching_terms(target.title, target.text);
BEGIN
    IF terms <> '{}' AND NOT EXISTS (SELECT FROM reports WHERE target_id = NEW.id AND matched_terms @> terms) THEN
        PERFORM insert_report(target, NULL, 'other', NULL, terms);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER posts_report_terms
    AFTER INSERT OR UPDATE OF caption ON posts
    FOR EACH ROW WHEN (find_matching_terms(NEW.caption) <> '{}')
    EXECUTE FUNCTION report_matching_terms('post');

CREATE TRIGGER comments_report_terms
    AFTER INSERT ON comments
    FOR EACH ROW WHEN (find_matching_terms(NEW.body) <> '{}')
    EXECUTE FUNCTION report_matching_terms('comment');

CREATE TRIGGER listings_report_terms
    AFTER INSERT OR UPDATE OF title, description ON listings
    FOR EACH ROW WHEN (find_matching_terms(NEW.title, NEW.description) <> '{}')
    EXECUTE FUNCTION report_matching_terms('listing');

CREATE TRIGGER users_report_terms
    AFTER UPDATE OF nickname, bio, registered_at ON users
    FOR EACH ROW WHEN (find_matching_terms(NEW.nickname, NEW.bio) <> '{}')
    EXECUTE FUNCTION report_matching_terms('user');

CREATE TRIGGER messages_report_terms
    AFTER INSERT ON messages
    FOR EACH ROW WHEN (find_matching_terms(NEW.text) <> '{}')
    EXECUTE FUNCTION report_matching_terms('message');

CREATE TRIGGER reviews_report_terms
    AFTER INSERT ON reviews
    FOR EACH ROW WHEN (find_matching_terms(NEW.comment) <> '{}')
    EXECUTE FUNCTION report_matching_terms('review');

CREATE TRIGGER review_replies_report_terms
    AFTER INSERT ON review_replies
    FOR EACH ROW WHEN (find_matching_terms(NEW.body) <> '{}')
    EXECUTE FUNCTION report_matching_terms('reply');

-- Descriptions

-- The ReportedContent of a copy.
CREATE FUNCTION describe_report_content(content jsonb) RETURNS jsonb
LANGUAGE sql STABLE STRICT
RETURN '{"context": []}' || content || jsonb_build_object(
    'images', describe_images(ARRAY(SELECT jsonb_array_elements_text(content -> 'imageIds')::uuid))
);

-- The Restriction of a restriction.
CREATE FUNCTION describe_restriction(restriction restrictions) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'id', (restriction).id,
    'kind', (restriction).kind,
    'reason', (restriction).reason,
    'reportReason', (
        SELECT mode() WITHIN GROUP (ORDER BY reason) FROM reports
        WHERE target_id = (restriction).target_id AND state = 'open' AND reporter_id IS NOT NULL
            AND (restriction).reason IS NULL
    ),
    'appeal', CASE WHEN (restriction).appealed_at IS NOT NULL THEN jsonb_build_object(
        'text', (restriction).appeal_text,
        'state', (restriction).appeal_state,
        'response', (restriction).appeal_response,
        'createdAt', (restriction).appealed_at
    ) END,
    'createdAt', (restriction).created_at
);

-- The AuditEntry of an action.
CREATE FUNCTION describe_moderation_action(entry moderation_actions) RETURNS jsonb
LANGUAGE sql STABLE
RETURN (
    SELECT jsonb_build_object(
        'id', (entry).id,
        'targetType', target_type,
        'targetId', target_id,
        'owner', describe_user(owner_id),
        'moderator', describe_user((entry).moderator_id),
        'action', (entry).action,
        'reason', (entry).reason,
        'createdAt', (entry).created_at
    )
    FROM moderation_cases
    WHERE target_id = (entry).target_id
);

-- The TargetStatus of a case.
CREATE FUNCTION get_target_status(moderation_case moderation_cases) RETURNS text
LANGUAGE plpgsql STABLE AS $$
DECLARE
    target report_targets := find_report_target(moderation_case.target_type, moderation_case.target_id);
BEGIN
    RETURN CASE
        WHEN target.id IS NULL THEN 'deleted'
        WHEN EXISTS (SELECT FROM trades WHERE id = target.id AND voided_at IS NOT NULL) THEN 'voided'
        WHEN target.hidden_at IS NULL THEN 'visible'
        WHEN EXISTS (SELECT FROM restrictions WHERE target_id = target.id AND lifted_at IS NULL AND reason IS NULL)
            THEN 'auto_hidden'
        ELSE 'hidden'
    END;
END $$;

-- The CaseSummary of a case. A message or a trade is private, so only a report's copy describes it.
CREATE FUNCTION describe_case(moderator_id uuid, moderation_case moderation_cases) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    case_id uuid := moderation_case.target_id;
    target report_targets := find_report_target(moderation_case.target_type, case_id);
    current_copy jsonb := CASE WHEN target.target_type NOT IN ('message', 'trade') THEN copy_report_target(target) END;
    reported_copy jsonb := (SELECT content FROM reports WHERE target_id = case_id ORDER BY created_at DESC LIMIT 1);
BEGIN
    RETURN jsonb_build_object(
        'targetType', moderation_case.target_type,
        'targetId', case_id,
        'status', get_target_status(moderation_case),
        'owner', describe_user(moderation_case.owner_id),
        'isOwnerSuspended', get_participant_status(moderation_case.owner_id) = 'suspended',
        'isOwnCase', (moderator_id IN (moderation_case.owner_id, target.counterpart_id)) IS TRUE
            OR EXISTS (SELECT FROM reports WHERE target_id = case_id AND reporter_id = moderator_id AND state = 'open'),
        'content', describe_report_content(coalesce(reported_copy, current_copy)),
        'editedContent', CASE WHEN current_copy <> reported_copy - 'context' THEN describe_report_content(current_copy) END,
        'openReportCount', (SELECT count(*) FROM reports WHERE target_id = case_id AND state = 'open'),
        'reports', to_jsonb(ARRAY(
            SELECT jsonb_build_object(
                'id', id, 'reason', reason, 'details', details, 'matchedTerms', matched_terms,
                'state', state, 'createdAt', created_at
            )
            FROM reports WHERE target_id = case_id ORDER BY created_at DESC LIMIT 20
        )),
        'restrictions', to_jsonb(ARRAY(
            SELECT describe_restriction(restrictions) FROM restrictions
            WHERE target_id = case_id AND lifted_at IS NULL ORDER BY created_at DESC
        )),
        'openedAt', moderation_case.opened_at
    );
END $$;

-- The OwnerHistory of a user.
CREATE FUNCTION describe_owner_history(user_id uuid) RETURNS jsonb
LANGUAGE sql STABLE
RETURN (
    WITH cases AS (SELECT target_id FROM moderation_cases WHERE owner_id = user_id)
    SELECT jsonb_build_object(
        'joinedAt', created_at,
        'trustScore', trust_score,
        'tradeCount', trade_count,
        'reportCount', (SELECT count(*) FROM reports JOIN cases USING (target_id)),
        'violationCount', (
            SELECT count(*) FROM moderation_actions JOIN cases USING (target_id)
            WHERE action IN ('hide', 'suspend', 'void') AND moderator_id IS NOT NULL
        ),
        'actions', to_jsonb(ARRAY(
            SELECT describe_moderation_action(moderation_actions) FROM moderation_actions JOIN cases USING (target_id)
            ORDER BY created_at DESC LIMIT 10
        ))
    )
    FROM users
    WHERE id = user_id
);
