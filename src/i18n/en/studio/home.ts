export const home = {
  stats: { followers: 'Followers', entries: 'Entries', delivered: 'Delivery rate' },
  pendingTasks: 'Needs you',
  create: {
    title: 'Create',
    collab: { title: 'New collab', subtitle: 'Announce a product to your followers' },
    event: { title: 'New event', subtitle: 'Run a raffle or a giveaway' },
    article: { title: 'New article', subtitle: 'A story on trends or styling' },
    brand: { title: 'New brand', subtitle: 'A brand or creator that members can follow' },
    category: { title: 'New category', subtitle: 'A kind of product, with its sizes' },
  },
  setup: {
    title: 'Get ready for the first collab',
    firstBrand: {
      message: 'Add two brands or creators, then give one of them a manager in Roles.',
      action: 'Add a brand',
    },
    secondBrand: {
      message: 'A collab has at least two partners. Add one more brand or creator.',
      action: 'Add another',
    },
    manager: {
      message: 'A brand’s manager publishes its collabs. Choose any member, or yourself.',
      action: 'Choose a manager',
    },
  },
} as const;
