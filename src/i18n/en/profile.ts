export const profile = {
  title: 'My page',
  trades: 'Trades',
  followers: 'Followers',
  following: 'Following',
  newMember: 'New',
  trust_one: '{{score}} · {{count, number}} trade',
  trust_other: '{{score}} · {{count, number}} trades',
  discover: 'Discover brands',
  notifications: 'Notifications',
  settings: 'Settings',
} as const;
