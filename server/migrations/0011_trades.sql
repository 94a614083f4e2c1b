-- Trades

CREATE TYPE trade_role AS ENUM ('buyer', 'seller');

-- A trade copies the listing's details, so that deleting the listing does not change it.
CREATE TABLE trades (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id uuid NOT NULL CONSTRAINT trades_listing_unique UNIQUE REFERENCES listings,
    seller_id uuid NOT NULL REFERENCES users,
    buyer_id uuid NOT NULL REFERENCES users,
    collab_id uuid REFERENCES collabs ON DELETE SET NULL,
    image_id uuid REFERENCES images ON DELETE SET NULL,
    completed_at timestamptz NOT NULL DEFAULT now(),
    -- A voided trade stays visible to its parties and counts nowhere.
    voided_at timestamptz,
    price_krw integer NOT NULL CONSTRAINT trades_price_positive CHECK (price_krw > 0),
    condition listing_condition NOT NULL,
    size text NOT NULL,
    title text NOT NULL,
    CONSTRAINT trades_parties_differ CHECK (buyer_id <> seller_id)
);

CREATE INDEX trades_buyer_index ON trades (buyer_id, completed_at, id);
CREATE INDEX trades_seller_index ON trades (seller_id, completed_at, id);
CREATE INDEX trades_collab_index ON trades (collab_id, completed_at, id) INCLUDE (voided_at);
CREATE INDEX trades_image_index ON trades (image_id) WHERE image_id IS NOT NULL;

CREATE FUNCTION update_trade_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    -- Locking in ID order prevents a deadlock between two members who sell to each other.
    PERFORM FROM users WHERE id IN (NEW.buyer_id, NEW.seller_id) ORDER BY id FOR NO KEY UPDATE;
    UPDATE users SET trade_count = trade_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id IN (NEW.buyer_id, NEW.seller_id);
    RETURN NULL;
END $$;

CREATE TRIGGER trades_count_inserts
    AFTER INSERT ON trades
    FOR EACH ROW EXECUTE FUNCTION update_trade_counts();

CREATE TRIGGER trades_count_voids
    AFTER UPDATE OF voided_at ON trades
    FOR EACH ROW WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL)
    EXECUTE FUNCTION update_trade_counts();

-- A block, a suspension or a deletion hides no trade from the other party.
CREATE FUNCTION can_view_trade(viewer_id uuid, trade_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM trades WHERE id = trade_id AND viewer_id IN (buyer_id, seller_id));
END $$;

-- Reviews

CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    trade_id uuid NOT NULL REFERENCES trades,
    from_user_id uuid NOT NULL REFERENCES users,
    to_user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    hidden_at timestamptz,
    author_role trade_role NOT NULL,
    rating integer NOT NULL CONSTRAINT reviews_rating_valid CHECK (rating BETWEEN 1 AND 5),
    comment text,
    CONSTRAINT reviews_author_unique UNIQUE (trade_id, from_user_id),
    CONSTRAINT reviews_parties_differ CHECK (from_user_id <> to_user_id)
);

CREATE INDEX reviews_recipient_index ON reviews (to_user_id, created_at, id) INCLUDE (rating);
CREATE INDEX reviews_author_index ON reviews (from_user_id);

-- A reply's author is the recipient of its review.
CREATE TABLE review_replies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    review_id uuid NOT NULL CONSTRAINT review_replies_review_unique UNIQUE REFERENCES reviews ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    hidden_at timestamptz,
    body text NOT NULL
);

CREATE FUNCTION update_ratings() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    increment integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
    UPDATE users
    SET rating_sum = rating_sum + increment * changed_sum, rating_count = rating_count + increment * row_count
    FROM (SELECT to_user_id, sum(rating) AS changed_sum, count(*) AS row_count FROM changed_rows GROUP BY 1) AS changes
    WHERE id = to_user_id;
    RETURN NULL;
END $$;

CREATE TRIGGER reviews_count_inserts
    AFTER INSERT ON reviews REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_ratings();

CREATE TRIGGER reviews_count_deletes
    AFTER DELETE ON reviews REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_ratings();

CREATE FUNCTION get_review_deadline(trade trades) RETURNS timestamptz
LANGUAGE sql STABLE
RETURN (trade).completed_at + interval '14 days';

-- The ReviewState of one party of a trade.
CREATE FUNCTION get_review_state(party_id uuid, trade trades) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN CASE
        WHEN trade.voided_at IS NOT NULL THEN 'voided'
        WHEN EXISTS (SELECT FROM reviews WHERE trade_id = trade.id AND from_user_id = party_id) THEN 'submitted'
        WHEN now() >= get_review_deadline(trade) THEN 'expired'
        ELSE 'pending'
    END;
END $$;

-- Unlike can_view_content, it keeps the review of an invisible author, whom describe_review omits.
CREATE FUNCTION can_view_review_row(viewer_id uuid, review reviews) RETURNS boolean
LANGUAGE sql STABLE
RETURN (viewer_id = (review).from_user_id) IS TRUE
    OR ((review).hidden_at IS NULL AND can_view_user(viewer_id, (review).to_user_id));

-- Descriptions

-- The TrustProfile of a user. The caller checks can_view_user.
CREATE FUNCTION describe_trust_profile(user_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN (
        SELECT describe_user(id) || jsonb_build_object(
            'trustScore', trust_score,
            'ratingCount', rating_count,
            'tradeCount', trade_count,
            'tradePartnerCount', (
                SELECT count(DISTINCT CASE WHEN buyer_id = user_id THEN seller_id ELSE buyer_id END)
                FROM trades
                WHERE user_id IN (buyer_id, seller_id) AND voided_at IS NULL
            ),
            'createdAt', created_at
        )
        FROM users
        WHERE id = user_id
    );
END $$;

-- The Review of a review. The caller checks can_view_review_row.
CREATE FUNCTION describe_review(viewer_id uuid, review reviews) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    author jsonb := describe_visible_user(viewer_id, review.from_user_id);
    trade trades;
BEGIN
    -- Only the buyer's own review discloses a purchase to third parties.
    IF review.author_role = 'buyer' OR viewer_id IN (review.from_user_id, review.to_user_id) THEN
        SELECT * INTO trade FROM trades WHERE id = review.trade_id;
    END IF;
    RETURN jsonb_build_object(
        'id', review.id,
        'listingId', trade.listing_id,
        'listingTitle', trade.title,
        'fromUserId', author -> 'id',
        'toUserId', review.to_user_id,
        'author', author,
        'authorRole', review.author_role,
        'rating', review.rating,
        'comment', review.comment,
        'reply', (
            SELECT jsonb_build_object('id', id, 'body', body, 'isHidden', hidden_at IS NOT NULL, 'createdAt', created_at)
            FROM review_replies
            WHERE review_id = review.id AND can_view_content(viewer_id, review.to_user_id, hidden_at)
        ),
        'isHidden', review.hidden_at IS NOT NULL,
        'createdAt', review.created_at
    );
END $$;

-- The Trade of a trade. The caller checks can_view_trade.
CREATE FUNCTION describe_trade(viewer_id uuid, trade trades) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    is_buyer boolean := viewer_id = trade.buyer_id;
BEGIN
    RETURN jsonb_build_object(
        'id', trade.id,
        'listingId', trade.listing_id,
        'isListingAvailable', can_view_listing(viewer_id, trade.listing_id),
        'threadId', (
            SELECT id FROM threads
            WHERE listing_id = trade.listing_id AND buyer_id = trade.buyer_id AND can_view_thread(viewer_id, id)
        ),
        'buyerId', trade.buyer_id,
        'sellerId', trade.seller_id,
        'role', CASE WHEN is_buyer THEN 'buyer' ELSE 'seller' END,
        'partner', describe_visible_user(viewer_id, CASE WHEN is_buyer THEN trade.seller_id ELSE trade.buyer_id END),
        'title', trade.title,
        'photo', describe_image(trade.image_id),
        'size', trade.size,
        'condition', trade.condition,
        'priceKrw', trade.price_krw,
        'completedAt', trade.completed_at,
        'reviewDeadline', get_review_deadline(trade),
        'reviewState', get_review_state(viewer_id, trade),
        'writtenReview', (
            SELECT describe_review(viewer_id, reviews) FROM reviews
            WHERE trade_id = trade.id AND from_user_id = viewer_id
        ),
        'receivedReview', (
            SELECT describe_review(viewer_id, reviews) FROM reviews
            WHERE trade_id = trade.id AND to_user_id = viewer_id AND can_view_review_row(viewer_id, reviews)
        )
    );
END $$;

-- The PriceHistory of a collab; null unless the viewer can view the collab.
CREATE FUNCTION describe_price_history(viewer_id uuid, traded_collab_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    IF NOT can_view_collab(viewer_id, traded_collab_id) THEN
        RETURN NULL;
    END IF;
    RETURN (
        SELECT jsonb_build_object(
            'retailPriceKrw', (SELECT price_krw FROM collabs WHERE id = traded_collab_id),
            'tradeCount', (SELECT count(*) FROM trades WHERE collab_id = traded_collab_id AND voided_at IS NULL),
            'medianPriceKrw', (percentile_cont(0.5) WITHIN GROUP (ORDER BY price_krw))::integer,
            'points', coalesce(
                jsonb_agg(
                    jsonb_build_object(
                        'priceKrw', price_krw, 'size', size, 'condition', condition, 'completedAt', completed_at
                    )
                    ORDER BY completed_at, id
                ),
                '[]'
            )
        )
        FROM (
            SELECT * FROM trades
            WHERE collab_id = traded_collab_id AND voided_at IS NULL
            ORDER BY completed_at DESC, id DESC
            LIMIT 30
        ) AS recent_trades
    );
END $$;
