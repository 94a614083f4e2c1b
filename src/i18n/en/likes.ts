export const likes = {
  like: 'Like {{name}}',
  unlike: 'Unlike {{name}}',
  count_one: '{{count, compact}} like',
  count_other: '{{count, compact}} likes',
} as const;
