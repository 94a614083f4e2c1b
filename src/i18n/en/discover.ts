export const discover = {
  title: 'Discover',
  collabsOf: 'Collabs by {{name}}',
  filters: { all: 'All', brand: 'Brands', creator: 'Creators' },
} as const;
