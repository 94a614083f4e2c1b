export const blocks = {
  title: 'Block and report',
  unavailableMember: 'Unavailable member',
  isBlocked: 'Blocked',
  blockedOn: 'Blocked {{date}}',
  block: {
    label: 'Block',
    title: 'Block {{nickname}}?',
    message:
      'You won’t see each other’s profile, posts, listings or chats, and you’ll stop following each other. We won’t tell them.',
    success: 'Blocked. You can undo this in Settings.',
  },
  unblock: {
    label: 'Unblock',
    labelFor: 'Unblock {{nickname}}',
    title: 'Unblock {{nickname}}?',
    message: 'You’ll see each other again, and your chats come back. Follows don’t.',
    success: 'Unblocked',
  },
  blocked: {
    tab: 'Blocked',
    hint: 'You and these members can’t see, follow or message each other.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block a member, open the More menu on their profile, post, listing or chat.',
  },
  partners: {
    tab: 'Recent chats',
    hint: 'You can report anyone you chatted with in the last 30 days, even if the chat is gone.',
    emptyTitle: 'No recent chats',
  },
} as const;
