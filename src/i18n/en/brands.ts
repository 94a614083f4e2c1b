export const brands = {
  kinds: { brand: 'Brand', creator: 'Creator' },
  search: 'Search brands and creators',
  noResults: { title: 'No matches', message: 'Try another spelling, in English or Korean.' },
  none: { title: 'No brands yet', message: 'Brands and creators appear here as they join.' },
  pickerTitle: 'Choose a brand or creator',
  page: {
    collabs: 'Collabs',
    empty: {
      title: 'No collabs yet',
      message: 'Followers are the first to hear when one is announced.',
    },
  },
} as const;
