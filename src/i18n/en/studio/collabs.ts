export const collabs = {
  title: 'Collabs',
  manage: 'Manage collab',
  new: 'New collab',
  edit: 'Edit collab',
  newEvent: 'Run a raffle for it',
  empty: {
    title: 'No collabs yet',
    message: 'Publish one, and your followers hear about it within seconds.',
    action: 'Create a collab',
  },
  statuses: {
    draft: 'Draft',
    scheduled: 'Scheduled',
    published: 'Live',
    unpublished: 'Unpublished',
  },
  statusMessages: {
    draft: 'Only the partners’ managers can see it until it’s published.',
    scheduled: 'Goes live on {{date}}.',
    published: 'Published on {{date}}.',
    unpublished: 'Members can’t see it until it’s published again.',
  },
  notifiedCount: '{{total, number}} notified',
  publishesAt: 'Publishes {{date}}',
  stats: { notified: 'Followers notified', likes: 'Likes' },
  partnerNotice:
    '{{name}} manages this collab and lists your brand as a partner. If that’s wrong, remove your brand from the More menu.',
  published: 'Your collab is live',
  detached: 'Your brand was removed from the collab',
  actions: {
    publish: {
      label: 'Publish now',
      title: 'Publish this collab?',
      message:
        'Every partner’s followers are notified right away. The notification can’t be taken back.',
    },
    republish: {
      label: 'Publish again',
      title: 'Publish this collab again?',
      message: 'Members can see it again. Nobody is notified twice.',
    },
    unpublish: {
      label: 'Unpublish',
      title: 'Unpublish this collab?',
      message: 'It disappears for members, and notifications that haven’t gone out yet stop.',
    },
    unschedule: {
      label: 'Cancel schedule',
      title: 'Cancel the schedule?',
      message: 'The collab stays hidden from members until you publish it.',
    },
    delete: {
      label: 'Delete draft',
      title: 'Delete this draft?',
      message: 'Its photos and text are deleted for good.',
    },
    detach: {
      label: 'Remove my brand',
      title: 'Remove your brand?',
      message:
        'It can’t be added to this collab again. A collab left with one partner is unpublished.',
    },
  },
  schedule: {
    title: 'Schedule this collab',
    hint: 'Korea time. Followers are notified when it goes live.',
    saved: 'Your collab is scheduled',
  },
  form: {
    photos: 'Photos',
    photosHint: 'The first photo is the cover.',
    title: 'Product name',
    titlePlaceholder: 'Leave out the partners’ names',
    partners: 'Partners',
    partnersHint:
      'Each partner’s managers are notified when you save. If a partner isn’t listed, ask a Twofold admin to add it.',
    ownBrand: 'Your brand',
    addPartner: 'Add a partner',
    removePartner: 'Remove {{name}}',
    partnerRequired: 'Add the brand or creator you made this with.',
    category: 'Category',
    releaseAt: 'Release date',
    price: 'Retail price',
    limited: 'Limited edition',
    limitedHint: 'Followers get a second alert at release.',
    description: 'Description',
    shopUrl: 'Shop link',
  },
} as const;
