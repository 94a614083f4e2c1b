export const discover = {
  title: 'Discover',
  filters: { all: 'All', brand: 'Brands', creator: 'Creators' },
} as const;
