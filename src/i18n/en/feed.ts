export const feed = {
  collabs: 'Collabs',
  following: 'Following',
  discover: 'Discover',
  noCollabs: {
    title: 'The first drops are on their way',
    message: 'Follow brands now and hear the moment they announce one.',
  },
  noFollows: {
    title: 'Follow brands to see drops here',
    message: 'We’ll tell you the moment they announce something new.',
  },
  noUpdates: {
    title: 'No new drops yet',
    message: 'We’ll tell you the moment they announce something. Until then, find more to follow.',
  },
} as const;
