-- The Entry of an entry. The planner inlines this function, so a batch of new entries runs no query.
CREATE OR REPLACE FUNCTION describe_entry(entry entries, event events) RETURNS jsonb
LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'eventId', (entry).event_id,
    'userId', (entry).user_id,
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

-- The Thread of a thread. The caller checks can_view_thread.
CREATE OR REPLACE FUNCTION describe_thread(viewer_id uuid, thread threads) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
    partner_id uuid := get_partner_id(viewer_id, thread);
    partner_status text := get_participant_status(partner_id);
    listing listings;
    is_listing_visible boolean;
BEGIN
    SELECT * INTO listing FROM listings WHERE id = thread.listing_id;
    is_listing_visible := can_view_content(viewer_id, listing.seller_id, listing.hidden_at);
    RETURN jsonb_build_object(
        'id', thread.id,
        'listingId', thread.listing_id,
        'buyerId', thread.buyer_id,
        'sellerId', thread.seller_id,
        'providerChannelId', thread.id,
        'listing', CASE WHEN is_listing_visible THEN describe_listing_row(listing) END,
        'isListingAvailable', is_listing_visible AND listing.deleted_at IS NULL,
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
