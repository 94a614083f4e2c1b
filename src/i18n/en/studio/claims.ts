const commonStatuses = {
  pending: 'Not claimed',
  declined: 'Declined',
  expired: 'Expired',
} as const;

export const claims = {
  title: 'Winners',
  export: 'Export CSV',
  empty: { title: 'No winners', message: 'Winners appear here once the draw picks them.' },
  statuses: {
    delivery: { ...commonStatuses, claimed: 'To send', fulfilled: 'Sent' },
    pickup: { ...commonStatuses, claimed: 'To pick up', fulfilled: 'Picked up' },
  },
  overdue: 'Overdue',
  unknownWinner: 'Unavailable member',
  size: 'Size {{size}}',
  rank: 'Rank {{rank, number}}',
  promotedRank: 'Waitlist, rank {{rank, number}}',
  progress: {
    delivery: {
      fulfilled: '{{fulfilled, number}} of {{total, number}} sent',
      claimed: '{{claimed, number}} to send',
    },
    pickup: {
      fulfilled: '{{fulfilled, number}} of {{total, number}} picked up',
      claimed: '{{claimed, number}} waiting',
    },
    overdue: '{{overdue, number}} overdue',
  },
  details: {
    claimBy: 'Can claim until {{date}}',
    delivery: { deadline: 'Payment due {{date}}', fulfilled: 'Sent {{date}}' },
    pickup: { deadline: 'Pickup due {{date}}', fulfilled: 'Picked up {{date}}' },
    declined: 'The winner gave up this prize.',
    notClaimed: 'It wasn’t claimed in time.',
  },
  send: {
    label: 'Mark as sent',
    message: 'We’ll tell {{name}} that the prize is on its way.',
    purchaseMessage:
      'Check first that {{name}} has paid: Twofold can’t see your checkout. We’ll tell them the prize is on its way.',
    submit: 'Confirm and notify',
    success: 'Shipment saved',
  },
  tracking: {
    number: 'Tracking number',
    placeholder: 'Carrier and number',
    add: 'Add tracking',
    edit: 'Edit tracking',
    message: '{{name}} sees this number on the event page.',
    submit: 'Save tracking',
  },
  pickUp: {
    label: 'Mark as picked up',
    title: 'Hand over without a code?',
    message: 'Make sure that this is {{name}}. Their pickup code stops working.',
    success: 'Marked as picked up',
  },
  expire: {
    label: 'Expire',
    title: 'Expire this claim?',
    message: '{{name}} loses the prize and is sent your reason. It passes to the next in line.',
    reason: 'Reason',
    submit: 'Expire claim',
    success: 'Claim expired',
  },
  redeem: {
    title: 'Redeem a pickup code',
    code: 'Pickup code',
    hint: 'The winner finds it on the event page.',
    invalid: 'Enter all 12 digits of the code.',
    note: {
      title: 'Each code works once',
      message: 'For a right to buy, take the payment before you hand over the prize.',
    },
    submit: 'Redeem',
    success: 'Hand over the prize',
    redeemed: 'Redeemed',
    another: 'Redeem another code',
  },
} as const;
