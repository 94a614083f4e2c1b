CREATE TYPE claim_status AS ENUM ('pending', 'claimed', 'fulfilled', 'declined', 'expired');

-- One row per winning ticket, from the draw or from a promotion. Rows are never deleted.
CREATE TABLE claims (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES events,
    ticket_id uuid NOT NULL,
    -- Null once the account is deleted.
    user_id uuid REFERENCES users,
    size text,
    rank integer NOT NULL,
    is_promotion boolean NOT NULL DEFAULT false,
    status claim_status NOT NULL DEFAULT 'pending',
    claim_by timestamptz NOT NULL,
    -- Null once the reminder is sent.
    remind_at timestamptz,
    -- For a delivery, also the time at which the winner consented to share the details.
    claimed_at timestamptz,
    -- The deadline of a pickup or a purchase.
    fulfill_by timestamptz,
    -- The API's DeliveryDetails.
    delivery jsonb,
    pickup_code text CONSTRAINT claims_pickup_code_unique UNIQUE,
    fulfilled_at timestamptz,
    tracking_number text,
    expiry_reason text,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (event_id, ticket_id) REFERENCES entries,
    CONSTRAINT claims_rank_unique UNIQUE (event_id, rank),
    CONSTRAINT claims_user_unique UNIQUE (user_id, event_id),
    CONSTRAINT claims_fulfilled_have_time CHECK ((status = 'fulfilled') = (fulfilled_at IS NOT NULL)),
    CONSTRAINT claims_delivery_is_needed CHECK (delivery IS NULL OR status IN ('claimed', 'fulfilled'))
);

CREATE INDEX claims_expiry_index ON claims (claim_by) WHERE status = 'pending';
CREATE INDEX claims_reminder_index ON claims (remind_at) WHERE status = 'pending';
CREATE INDEX claims_erasure_index ON claims (fulfilled_at) WHERE delivery IS NOT NULL OR tracking_number IS NOT NULL;

-- A pending claim reads as expired from its deadline on, also while the scheduler is late.
CREATE FUNCTION get_claim_status(claim claims) RETURNS claim_status
LANGUAGE sql STABLE
RETURN CASE WHEN (claim).status = 'pending' AND (claim).claim_by <= now() THEN 'expired' ELSE (claim).status END;

CREATE FUNCTION is_claim_forfeited(claim claims) RETURNS boolean
LANGUAGE sql STABLE
RETURN get_claim_status(claim) IN ('declined', 'expired');

-- True when a manager can expire the claim.
CREATE FUNCTION is_claim_overdue(claim claims) RETURNS boolean
LANGUAGE sql STABLE
RETURN ((claim).status = 'claimed' AND (claim).fulfill_by <= now()) IS TRUE;

-- The ClaimSummary of a claim: what both its winner and the brand's managers see.
CREATE FUNCTION describe_claim(claim claims) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'id', (claim).id,
    'eventId', (claim).event_id,
    'status', get_claim_status(claim),
    'size', (claim).size,
    'rank', (claim).rank,
    'isPromotion', (claim).is_promotion,
    'claimBy', (claim).claim_by,
    'claimedAt', (claim).claimed_at,
    'fulfillBy', (claim).fulfill_by,
    'isOverdue', is_claim_overdue(claim),
    'delivery', (claim).delivery,
    'fulfilledAt', (claim).fulfilled_at,
    'trackingNumber', (claim).tracking_number,
    'expiryReason', (claim).expiry_reason
);

-- The Claim that winner_id has in an event, or null.
CREATE FUNCTION describe_own_claim(winner_id uuid, won_event_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN (
        SELECT describe_claim(claims) || jsonb_build_object(
            'pickupCode', CASE WHEN status = 'claimed' THEN pickup_code END,
            'checkoutUrl', CASE WHEN status = 'claimed' THEN checkout_url END
        )
        FROM claims JOIN events ON events.id = event_id
        WHERE user_id = winner_id AND event_id = won_event_id
    );
END $$;

-- The Entry of an entry. The planner inlines this function, so a batch of new entries runs no query.
CREATE FUNCTION describe_entry(entry entries, event events) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'eventId', (entry).event_id,
    'ticketId', format_ticket_id((entry).ticket_id),
    'seedCommitment', (event).seed_commitment,
    'size', (entry).size,
    'createdAt', (entry).created_at,
    'result', CASE
        WHEN (event).drawn_at IS NULL THEN 'pending'
        WHEN describe_own_claim((entry).user_id, (entry).event_id) IS NULL THEN 'lost'
        ELSE 'won'
    END,
    'rank', CASE WHEN (event).drawn_at IS NOT NULL THEN get_ticket_rank((entry).event_id, (entry).ticket_id) END,
    'isExcluded', (entry).is_excluded,
    'claim', CASE WHEN (event).drawn_at IS NOT NULL THEN describe_own_claim((entry).user_id, (entry).event_id) END
);

-- The EventCard of an event. The caller checks can_view_event.
CREATE FUNCTION describe_event_card(viewer_id uuid, described_event_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN describe_event(described_event_id) || jsonb_build_object(
        'entry', (
            SELECT describe_entry(entries, events)
            FROM entries JOIN events ON events.id = event_id
            WHERE event_id = described_event_id AND user_id = viewer_id
        ),
        'hasReminder', EXISTS (SELECT FROM event_reminders WHERE event_id = described_event_id AND user_id = viewer_id)
    );
END $$;

-- The Winner of a claim, without a name when viewer_id cannot view its user.
CREATE FUNCTION describe_winner(viewer_id uuid, claim claims) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    winner jsonb := describe_visible_user(viewer_id, claim.user_id);
BEGIN
    RETURN jsonb_build_object(
        'userId', winner -> 'id',
        'nickname', winner -> 'nickname',
        'avatar', winner -> 'avatar',
        'rank', claim.rank,
        'isForfeited', is_claim_forfeited(claim)
    );
END $$;

-- The ClaimCounts of an event.
CREATE FUNCTION describe_claim_counts(counted_event_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN (
        SELECT jsonb_build_object(
            'pending', count(*) FILTER (WHERE get_claim_status(claims) = 'pending'),
            'claimed', count(*) FILTER (WHERE status = 'claimed'),
            'fulfilled', count(*) FILTER (WHERE status = 'fulfilled'),
            'declined', count(*) FILTER (WHERE status = 'declined'),
            'expired', count(*) FILTER (WHERE get_claim_status(claims) = 'expired'),
            'overdue', count(*) FILTER (WHERE is_claim_overdue(claims))
        )
        FROM claims
        WHERE event_id = counted_event_id
    );
END $$;
