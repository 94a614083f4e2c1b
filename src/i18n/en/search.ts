export const search = {
  placeholder: 'Search Twofold',
  categories: 'Categories',
  newCollabs: 'Just announced',
  tabs: {
    collabs: 'Collabs',
    brands: 'Brands',
    posts: 'Posts',
    listings: 'Listings',
    users: 'Members',
  },
  recent: {
    title: 'Recent searches',
    empty: 'No recent searches',
    clear: 'Clear all',
    cleared: 'Recent searches cleared',
    remove: 'Remove {{query}}',
  },
  noResults: {
    collabs: {
      title: 'No collabs for “{{query}}”',
      message: 'Try a product, brand or category name, or look in another tab.',
    },
    brands: {
      title: 'No brands for “{{query}}”',
      message: 'Try another spelling, in English or Korean.',
    },
    posts: {
      title: 'No posts for “{{query}}”',
      message: 'Try a word from a caption, or the name of a tagged collab.',
    },
    listings: {
      title: 'No listings for “{{query}}”',
      message: 'Find it under Collabs and set an alert to hear when one is listed.',
    },
    users: {
      title: 'No members for “{{query}}”',
      message: 'Check the nickname, or type just a part of it.',
    },
  },
} as const;
