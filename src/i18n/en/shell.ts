export const shell = {
  offline: 'You’re offline',
  sessionExpired: 'You were signed out. Please sign in again.',
  loadMoreFailed: 'We couldn’t load more.',
  goHome: 'Go to Home',
  errors: {
    offline: 'No connection. Try again when you’re back online.',
    unexpected: 'Something went wrong. Please try again.',
  },
  notFound: {
    title: 'Page not found',
    message: 'This link may be broken, or the page has moved.',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Twofold ran into a problem. Your drafts are safe.',
  },
} as const;
