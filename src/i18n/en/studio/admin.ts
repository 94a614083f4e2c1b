export const brands = {
  title: 'Brands',
  new: 'New brand',
  empty: { title: 'No brands yet', message: 'Members can follow each one as soon as you add it.' },
  editProfile: 'Edit profile',
  created: 'Added. Give it a manager in Roles.',
  form: {
    logo: 'Logo',
    cover: 'Cover',
    name: 'Name',
    namePlaceholder: 'Brand or creator name',
    kind: 'Type',
    bio: 'About',
    bioPlaceholder: 'A few lines for the profile page',
    aliases: 'Other spellings',
    aliasesHint: 'Search finds these too, such as the Korean name. Separate them with commas.',
  },
} as const;

export const categories = {
  title: 'Categories',
  summary: 'Names, sizes and order',
  new: 'New category',
  edit: 'Edit category',
  empty: { title: 'No categories', message: 'Collabs and listings need one. Add it with New.' },
  noSizes: 'No sizes',
  sizeRange: '{{range}} · {{total, number}} sizes',
  deleted: 'Category deleted',
  delete: {
    label: 'Delete category',
    title: 'Delete this category?',
    message: 'This can’t be undone. A category that’s in use can’t be deleted.',
  },
  order: {
    title: 'Change order',
    save: 'Save order',
    hint: 'Members see categories in this order.',
  },
  form: {
    name: 'English name',
    namePlaceholder: 'e.g. Knitwear',
    nameKo: 'Korean name',
    nameKoPlaceholder: 'e.g. 니트',
    sizes: 'Sizes',
    sizesHint: 'Separate sizes with commas, in the order members should see them.',
  },
} as const;

export const roles = {
  title: 'Roles',
  summary: 'Who does what in Studio',
  add: 'Add staff',
  edit: 'Edit roles',
  save: 'Save roles',
  saved: 'Roles updated',
  member: 'Member',
  managerOf: 'Manages {{name}}',
  brand: 'Brand to manage',
  brandRequired: 'Choose the brand that this manager acts for.',
  names: {
    brand_manager: 'Brand manager',
    editor: 'Editor',
    moderator: 'Moderator',
    admin: 'Admin',
  },
  descriptions: {
    brand_manager: 'One brand’s collabs and events',
    editor: 'Articles, Picks and banners',
    moderator: 'Reports and appeals',
    admin: 'Brands, categories and roles',
  },
  picker: {
    title: 'Choose a member',
    search: 'Search by nickname',
    empty: {
      title: 'No members found',
      message: 'They need to sign up before you can give them a role.',
    },
  },
} as const;
