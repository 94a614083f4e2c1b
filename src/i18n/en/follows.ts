export const follows = {
  follow: 'Follow',
  following: 'Following',
  followName: 'Follow {{name}}',
  followingName: 'Following {{name}}',
  followerCount_one: '{{count, compact}} follower',
  followerCount_other: '{{count, compact}} followers',
} as const;
