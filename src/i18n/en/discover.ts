export const discover = {
  title: 'Discover',
  collabsOf: 'Collabs by {{name}}',
  postsOf: 'Posts by {{name}}',
  filters: { all: 'All', brand: 'Brands', creator: 'Creators', member: 'Members' },
  searchMembers: 'Search by nickname',
  suggestions: 'Members for you',
  brands: 'Brands and creators',
  reasons: {
    collab: {
      single: 'Also wears {{name}}',
      several: 'Also wears {{name}} and {{otherCount}} more',
    },
    brand: {
      single: 'Also follows {{name}}',
      several: 'Also follows {{name}} and {{otherCount}} more',
    },
    recentPost: 'Recently shared an outfit',
  },
  noSuggestions: {
    title: 'No suggestions yet',
    message: 'Follow brands and tag collabs in your posts to meet members with your taste.',
    action: 'Browse brands',
  },
} as const;
