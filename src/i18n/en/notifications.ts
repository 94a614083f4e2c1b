export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  rowLabel: '{{body}}, {{time}}',
  unreadRowLabel: 'Unread: {{body}}, {{time}}',
  retention: 'Notifications are kept for 90 days. Times are in KST.',
  empty: {
    title: 'No notifications yet',
    message: 'Follow brands and creators, and we’ll tell you the moment they announce something.',
    action: 'Discover',
  },
  prompt: {
    titles: {
      follow: 'Be the first to know',
      entry: 'Know the moment you win',
      reminder: 'Get your reminder on time',
    },
    message: 'Here’s what we’ll send. You can turn each kind off in Settings.',
    deniedMessage: 'Notifications for Twofold are off. Turn them on in your phone’s settings.',
    collabs: {
      title: 'New collabs and releases',
      subtitle: 'From the brands and creators you follow',
    },
    events: { title: 'Events and results', subtitle: 'When entry opens, and if you win' },
    activity: { title: 'Chats and activity', subtitle: 'Messages, trades, likes and comments' },
    allow: 'Turn on notifications',
    dismiss: 'Not now',
  },
  reminders: {
    release: '{{title}} is out now',
    event_open: '{{title}} is open for entries',
    event_result: 'Results for {{title}} are due. See if you won.',
  },
  settings: {
    title: 'Notification settings',
    denied: {
      title: 'Notifications are off on this phone',
      message: 'You’ll still find them in the app. To get alerts, allow them in Settings.',
    },
    undetermined: {
      title: 'Alerts aren’t on yet',
      message: 'Allow notifications to hear about drops and results right away.',
    },
    groups: {
      collabs: 'Collabs',
      events: 'Events',
      community: 'Community',
      market: 'Market',
      account: 'Account',
    },
    hint: 'Turning a kind off stops its alerts. Except for new collabs, it still appears in your list.',
    kinds: {
      new_collab: { title: 'New collabs', subtitle: 'From brands and creators you follow' },
      release: { title: 'Releases', subtitle: 'When a limited collab drops' },
      event_open: { title: 'Event openings', subtitle: 'When you can start entering' },
      event_result: {
        title: 'Results and prizes',
        subtitle: 'Draws, claim deadlines and delivery',
      },
      like: { title: 'Likes', subtitle: 'When someone likes your post' },
      comment: { title: 'Comments', subtitle: 'New comments on your posts' },
      follow: { title: 'New followers', subtitle: 'When someone follows you' },
      chat: { title: 'Chat messages', subtitle: 'From buyers and sellers' },
      trade: { title: 'Trades and reviews', subtitle: 'Completed trades and new reviews' },
      listing_alert: { title: 'Listing alerts', subtitle: 'New matches and price drops' },
      moderation: { title: 'Safety notices', subtitle: 'Decisions on your content or account' },
    },
  },
} as const;
