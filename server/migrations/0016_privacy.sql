CREATE INDEX blocks_newest_index ON blocks (blocker_id, created_at, blocked_id);

-- Keyed hashes of the identities of suspended accounts that were deleted. No column refers to the account.
CREATE TABLE barred_identities (
    identity_hash bytea PRIMARY KEY
);

-- The PersonalData of a user: what they wrote or did. It names other members by ID only.
CREATE FUNCTION describe_personal_data(owner uuid) RETURNS json
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN json_build_object(
        'exportedAt', now(),
        'account', (
            SELECT to_json(item) FROM (
                SELECT id, email, nickname, bio, describe_image(avatar_image_id) AS avatar, language, roles,
                    trust_score AS "trustScore", terms_version AS "termsVersion", registered_at AS "registeredAt"
                FROM users WHERE id = owner
            ) AS item
        ),
        'socialIdentities', ARRAY(
            SELECT json_build_object('issuer', issuer, 'subject', subject, 'createdAt', created_at)
            FROM social_identities WHERE user_id = owner ORDER BY created_at
        ),
        'sessions', ARRAY(
            SELECT json_build_object('createdAt', created_at) FROM sessions WHERE user_id = owner ORDER BY created_at
        ),
        'mutedNotificationKinds', ARRAY(SELECT kind FROM disabled_notification_kinds WHERE user_id = owner ORDER BY kind),
        'posts', ARRAY(
            SELECT json_build_object(
                'id', id, 'caption', caption, 'photos', describe_images(image_ids), 'taggedCollabIds', collab_ids,
                'createdAt', created_at
            )
            FROM posts WHERE author_id = owner ORDER BY created_at
        ),
        'comments', ARRAY(
            SELECT json_build_object('id', id, 'postId', post_id, 'body', body, 'createdAt', created_at)
            FROM comments WHERE author_id = owner ORDER BY created_at
        ),
        'likes', ARRAY(
            SELECT json_build_object('targetType', target_type, 'targetId', target_id, 'createdAt', created_at)
            FROM likes WHERE user_id = owner ORDER BY created_at
        ),
        'follows', ARRAY(
            SELECT json_build_object('targetType', target_type, 'targetId', target_id, 'createdAt', created_at)
            FROM follows WHERE follower_id = owner ORDER BY created_at
        ),
        'blocks', ARRAY(
            SELECT json_build_object('userId', blocked_id, 'createdAt', created_at)
            FROM blocks WHERE blocker_id = owner ORDER BY created_at
        ),
        'collabViews', ARRAY(
            SELECT json_build_object('collabId', collab_id, 'viewedAt', viewed_at)
            FROM collab_views WHERE user_id = owner ORDER BY viewed_at
        ),
        'reminders', ARRAY(
            SELECT json_build_object('collabId', collab_id) FROM collab_reminders WHERE user_id = owner
            UNION ALL
            SELECT json_build_object('eventId', event_id) FROM event_reminders WHERE user_id = owner
        ),
        'entries', ARRAY(
            SELECT describe_entry(entries, events) || jsonb_build_object('eventTitle', title)
            FROM entries JOIN events ON events.id = event_id WHERE user_id = owner ORDER BY entries.created_at
        ),
        'listings', ARRAY(
            SELECT json_build_object(
                'id', id, 'title', title, 'description', description, 'photos', describe_images(image_ids),
                'size', size, 'condition', condition, 'priceKrw', price_krw, 'area', area, 'status', status,
                'createdAt', created_at, 'deletedAt', deleted_at
            )
            FROM listings WHERE seller_id = owner ORDER BY created_at
        ),
        'savedListings', ARRAY(
            SELECT json_build_object('listingId', listing_id, 'createdAt', created_at)
            FROM listing_saves WHERE user_id = owner ORDER BY created_at
        ),
        'listingAlerts', ARRAY(
            SELECT json_build_object('collabId', collab_id, 'size', size, 'maxPriceKrw', max_price_krw)
            FROM listing_alerts WHERE user_id = owner ORDER BY created_at
        ),
        'messages', ARRAY(
            SELECT json_build_object(
                'threadId', thread_id, 'listingId', listing_id, 'text', text, 'image', describe_image(image_id),
                'createdAt', messages.created_at
            )
            FROM threads JOIN messages ON thread_id = threads.id
            WHERE owner IN (buyer_id, seller_id) AND sender_id = owner ORDER BY thread_id, sequence
        ),
        'trades', ARRAY(
            SELECT json_build_object(
                'id', id, 'role', CASE WHEN buyer_id = owner THEN 'buyer' ELSE 'seller' END, 'title', title,
                'priceKrw', price_krw, 'completedAt', completed_at, 'voidedAt', voided_at
            )
            FROM trades WHERE owner IN (buyer_id, seller_id) ORDER BY completed_at
        ),
        'writtenReviews', ARRAY(
            SELECT json_build_object('tradeId', trade_id, 'rating', rating, 'comment', comment, 'createdAt', created_at)
            FROM reviews WHERE from_user_id = owner ORDER BY created_at
        ),
        'receivedReviews', ARRAY(
            SELECT json_build_object(
                'tradeId', trade_id, 'rating', rating, 'comment', comment, 'createdAt', created_at,
                'reply', (SELECT body FROM review_replies WHERE review_id = reviews.id)
            )
            FROM reviews WHERE to_user_id = owner AND can_view_review_row(owner, reviews) ORDER BY created_at
        ),
        'reports', ARRAY(
            SELECT json_build_object('targetId', target_id, 'reason', reason, 'details', details, 'createdAt', created_at)
            FROM reports WHERE reporter_id = owner ORDER BY created_at
        ),
        'restrictions', ARRAY(
            SELECT describe_restriction(restrictions)
            FROM restrictions JOIN moderation_cases USING (target_id) WHERE owner_id = owner ORDER BY created_at
        )
    );
END $$;
