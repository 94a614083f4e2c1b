-- Threads

-- Every message updates its thread. No index covers a column that changes, and pages keep free
-- space, so that these updates are heap-only.
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id uuid NOT NULL REFERENCES listings,
    buyer_id uuid NOT NULL REFERENCES users,
    seller_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Equals created_at until the first message.
    last_message_at timestamptz NOT NULL DEFAULT now(),
    -- The time of the participant's unread chat notification.
    buyer_notified_at timestamptz,
    seller_notified_at timestamptz,
    last_sequence integer NOT NULL DEFAULT 0,
    buyer_read_sequence integer NOT NULL DEFAULT 0,
    seller_read_sequence integer NOT NULL DEFAULT 0,
    CONSTRAINT threads_buyer_unique UNIQUE (listing_id, buyer_id),
    CONSTRAINT threads_participants_differ CHECK (buyer_id <> seller_id),
    CONSTRAINT threads_read_sequences_valid
        CHECK (greatest(buyer_read_sequence, seller_read_sequence) <= last_sequence)
) WITH (fillfactor = 70);

CREATE INDEX threads_buyer_index ON threads (buyer_id);
CREATE INDEX threads_seller_index ON threads (seller_id);

-- The thread that the reservation names. It has a meaning only while the status is reserved.
ALTER TABLE listings ADD COLUMN reserved_thread_id uuid REFERENCES threads ON DELETE SET NULL;
CREATE INDEX listings_reserved_thread_index ON listings (reserved_thread_id) WHERE reserved_thread_id IS NOT NULL;

-- Messages

CREATE TYPE safety_notice AS ENUM ('link', 'bank_account', 'messenger_id');

-- A writer locks the thread and numbers its messages from last_sequence + 1. Rows are deleted only
-- with their thread, so the sequence has no gaps.
CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    -- A participant of the thread, or null for a system message.
    sender_id uuid,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    sequence integer NOT NULL,
    safety_notice safety_notice,
    image_id uuid REFERENCES images ON DELETE SET NULL,
    hidden_at timestamptz,
    client_message_id text COLLATE "C",
    text text,
    system_event jsonb,
    CONSTRAINT messages_sequence_unique UNIQUE (thread_id, sequence),
    CONSTRAINT messages_client_id_unique UNIQUE (client_message_id, thread_id, sender_id),
    CONSTRAINT messages_have_sender_or_event CHECK ((sender_id IS NULL) <> (system_event IS NULL))
);

CREATE INDEX messages_image_index ON messages (image_id) WHERE image_id IS NOT NULL;

-- An element of a payload on the channel threads_changed. The messages after after_sequence are new.
CREATE FUNCTION describe_thread_change(thread threads, after_sequence integer) RETURNS json
LANGUAGE sql STABLE
RETURN json_build_object(
    'threadId', (thread).id,
    'userIds', ARRAY[(thread).buyer_id, (thread).seller_id],
    'afterSequence', after_sequence,
    'lastSequence', (thread).last_sequence
);

-- The messages that closely follow an unread notification share that notification.
CREATE FUNCTION is_chat_notification_due(notified_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE
RETURN notified_at IS NULL OR notified_at <= now() - interval '5 seconds';

-- Moves threads to their new messages, and publishes the change to every server process. A read
-- position at the end of a thread moves past the participant's own messages and system messages.
-- A transaction must not update a thread again: that rechecks its foreign keys, which locks the
-- listing after the thread and can deadlock with an edit of the listing.
CREATE FUNCTION advance_threads() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    -- Keeps a payload below the 8,000 bytes that NOTIFY accepts.
    changes_per_payload CONSTANT integer := 36;
    changes json[];
BEGIN
    WITH advanced AS (
        UPDATE threads
        SET last_sequence = added.max_sequence,
            last_message_at = added.created_at,
            buyer_read_sequence = CASE
                WHEN buyer_read_sequence = last_sequence AND array_position(sender_ids, seller_id) IS NULL
                THEN added.max_sequence ELSE buyer_read_sequence END,
            seller_read_sequence = CASE
                WHEN seller_read_sequence = last_sequence AND array_position(sender_ids, buyer_id) IS NULL
                THEN added.max_sequence ELSE seller_read_sequence END,
            buyer_notified_at = CASE
                WHEN seller_id = ANY (sender_ids) AND is_chat_notification_due(buyer_notified_at)
                THEN now() ELSE buyer_notified_at END,
            seller_notified_at = CASE
                WHEN buyer_id = ANY (sender_ids) AND is_chat_notification_due(seller_notified_at)
                THEN now() ELSE seller_notified_at END
        FROM (
            SELECT thread_id, min(sequence) AS min_sequence, max(sequence) AS max_sequence,
                max(created_at) AS created_at, array_agg(sender_id) AS sender_ids
            FROM added_messages
            GROUP BY thread_id
        ) AS added
        WHERE id = added.thread_id
        RETURNING describe_thread_change(threads, added.min_sequence - 1) AS change
    )
    SELECT array_agg(change) INTO changes FROM advanced;

    PERFORM pg_notify('threads_changed', to_json(changes[first_index:first_index + changes_per_payload - 1])::text)
    FROM generate_series(1, cardinality(changes), changes_per_payload) AS first_index;
    RETURN NULL;
END $$;

CREATE TRIGGER messages_advance_threads
    AFTER INSERT ON messages REFERENCING NEW TABLE AS added_messages
    FOR EACH STATEMENT EXECUTE FUNCTION advance_threads();

CREATE FUNCTION publish_message_update() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('message_updated', to_json(NEW.id)::text);
    RETURN NULL;
END $$;

CREATE TRIGGER messages_publish_update
    AFTER UPDATE OF hidden_at ON messages
    FOR EACH ROW WHEN (OLD.hidden_at IS DISTINCT FROM NEW.hidden_at)
    EXECUTE FUNCTION publish_message_update();

-- True once a participant has sent a message. Until then, the seller's lists omit the thread.
CREATE FUNCTION has_member_message(checked_thread_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM messages WHERE thread_id = checked_thread_id AND sender_id IS NOT NULL);
END $$;

-- Visibility

-- Returns 'active', 'suspended' or 'deleted'. A suspension outlasts the account, so that deleting it
-- does not reveal its messages again.
CREATE FUNCTION get_participant_status(user_id uuid) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT CASE WHEN deleted_at IS NULL OR status = 'suspended' THEN status::text ELSE 'deleted' END
        FROM users WHERE id = user_id
    );
END $$;

-- A thread outlives its listing and the other participant's account. Only a block hides it.
CREATE FUNCTION can_view_thread(viewer_id uuid, thread_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM threads
        WHERE id = thread_id AND viewer_id IN (buyer_id, seller_id) AND NOT is_blocked(buyer_id, seller_id)
    );
END $$;

-- For a viewer of the message's thread. Unlike can_view_content, it keeps the messages of a hidden
-- or deleted user.
CREATE FUNCTION can_view_message_content(viewer_id uuid, message messages) RETURNS boolean
LANGUAGE sql STABLE
RETURN (message).sender_id IS NULL OR (message).sender_id = viewer_id
    OR ((message).hidden_at IS NULL AND get_participant_status((message).sender_id) <> 'suspended');

CREATE FUNCTION can_view_message(viewer_id uuid, message_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM messages
        WHERE id = message_id AND can_view_thread(viewer_id, thread_id) AND can_view_message_content(viewer_id, messages)
    );
END $$;

CREATE FUNCTION can_view_message_images(viewer_id uuid, message_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN can_view_message(viewer_id, message_id);

-- Descriptions

CREATE FUNCTION get_partner_id(viewer_id uuid, thread threads) RETURNS uuid
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN viewer_id = (thread).buyer_id THEN (thread).seller_id ELSE (thread).buyer_id END;

CREATE FUNCTION get_read_sequence(user_id uuid, thread threads) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN user_id = (thread).buyer_id THEN (thread).buyer_read_sequence ELSE (thread).seller_read_sequence END;

-- Counts the partner's visible messages after the viewer's read position, up to 300.
CREATE FUNCTION count_unread_messages(viewer_id uuid, thread threads) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
DECLARE
    partner_id uuid := get_partner_id(viewer_id, thread);
    read_sequence integer := get_read_sequence(viewer_id, thread);
BEGIN
    IF read_sequence = thread.last_sequence OR get_participant_status(partner_id) = 'suspended' THEN
        RETURN 0;
    END IF;
    RETURN (
        SELECT count(*) FROM (
            SELECT FROM messages
            WHERE thread_id = thread.id AND sequence > read_sequence AND sender_id = partner_id AND hidden_at IS NULL
            LIMIT 300
        ) AS unread
    );
END $$;

-- The Message of a message, with no visibility check.
CREATE FUNCTION describe_message_row(message messages) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'id', (message).id,
    'threadId', (message).thread_id,
    'sequence', (message).sequence,
    'senderId', (message).sender_id,
    'clientMessageId', (message).client_message_id,
    'text', (message).text,
    'image', describe_image((message).image_id),
    'systemEvent', (message).system_event,
    'safetyNotice', (message).safety_notice,
    'isHidden', (message).hidden_at IS NOT NULL,
    'createdAt', (message).created_at
);

-- An invisible message keeps its sequence and loses its content, so that a client sees no gap.
CREATE FUNCTION describe_message(viewer_id uuid, message messages) RETURNS jsonb
LANGUAGE sql STABLE
RETURN describe_message_row(message) || CASE
    WHEN can_view_message_content(viewer_id, message) THEN '{}'::jsonb
    ELSE '{"text": null, "image": null, "safetyNotice": null, "isHidden": true}'
END;

-- The Thread of a thread. The caller checks can_view_thread.
CREATE FUNCTION describe_thread(viewer_id uuid, thread threads) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    partner_id uuid := get_partner_id(viewer_id, thread);
    partner_status text := get_participant_status(partner_id);
    is_listing_available boolean := can_view_listing(viewer_id, thread.listing_id);
    listing listings;
BEGIN
    SELECT * INTO listing FROM listings WHERE id = thread.listing_id;
    IF NOT is_listing_available THEN
        listing.image_ids := '{}';
    END IF;
    RETURN jsonb_build_object(
        'id', thread.id,
        'listingId', thread.listing_id,
        'buyerId', thread.buyer_id,
        'sellerId', thread.seller_id,
        'providerChannelId', thread.id,
        'listing', describe_listing_row(listing),
        'isListingAvailable', is_listing_available,
        'isReservedForBuyer', (listing.status = 'reserved' AND listing.reserved_thread_id = thread.id) IS TRUE,
        'tradeId', (SELECT id FROM trades WHERE listing_id = thread.listing_id AND buyer_id = thread.buyer_id),
        'partner', CASE WHEN partner_status = 'active' THEN describe_user(partner_id) END,
        'partnerStatus', partner_status,
        'lastMessage', (
            SELECT describe_message(viewer_id, messages) FROM messages
            WHERE thread_id = thread.id AND sequence = thread.last_sequence
        ),
        'lastMessageAt', thread.last_message_at,
        'lastSequence', thread.last_sequence,
        'readSequence', get_read_sequence(viewer_id, thread),
        'partnerReadSequence', get_read_sequence(partner_id, thread),
        'unreadCount', count_unread_messages(viewer_id, thread)
    );
END $$;
