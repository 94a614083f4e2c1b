export const moderation = {
  reasons: {
    spam: { label: 'Spam', description: 'Ads, or the same thing over and over' },
    scam: { label: 'Scam', description: 'Fake deals, phishing or impersonation' },
    counterfeit: { label: 'Counterfeit', description: 'Fakes, replicas or stolen photos' },
    abuse: { label: 'Abuse', description: 'Harassment, hate or sexual content' },
    other: { label: 'Something else', description: 'Anything else against the rules' },
  },
  report: {
    action: 'Report',
    title: {
      post: 'Report post',
      comment: 'Report comment',
      listing: 'Report listing',
      user: 'Report member',
      message: 'Report message',
      review: 'Report review',
      reply: 'Report reply',
    },
    anonymity: 'We never say who sent a report.',
    chatDisclosure:
      'We never say who sent a report. A moderator will see this message and the 10 before it.',
    reason: 'Reason',
    details: 'Details',
    detailsPlaceholder: 'Anything that helps a moderator decide',
    submit: 'Send report',
    sent: 'Thanks. A moderator will review your report.',
    alreadyReviewed: 'A moderator has already reviewed your report.',
  },
  hidden: {
    title: {
      post: 'This post is hidden. Only you can see it.',
      comment: 'This comment is hidden. Only you can see it.',
      listing: 'This listing is hidden. Only you can see it.',
      user: 'Your profile is hidden, with your posts, comments and listings.',
      message: 'This message is hidden. Only you can see it.',
      review: 'This review is hidden. Its rating still counts.',
      reply: 'This reply is hidden. Only you can see it.',
    },
    unknownReason: 'It may break the community rules.',
    automaticReason: 'Several members reported it ({{reason}}). A moderator will review it.',
    moderatorReason: 'Reason: {{reason}}',
  },
  hiddenContent: {
    title: 'Hidden content',
    label: 'What you sent',
    photo: 'A photo',
    lifted: {
      title: 'Nothing to appeal',
      message: 'This is visible again, or it was deleted.',
    },
  },
  appeal: {
    action: 'Appeal',
    title: 'Appeal this decision',
    message:
      'A moderator will take another look. You can appeal once, so include everything that matters.',
    text: 'Why is this a mistake?',
    placeholder: 'Tell us what we may have missed',
    submit: 'Send appeal',
    sent: 'Appeal sent',
    own: 'Your appeal',
    states: {
      pending: 'Your appeal is being reviewed.',
      accepted: 'Your appeal was accepted.',
      rejected: 'Your appeal was declined.',
    },
    response: 'Your appeal was declined: {{response}}',
  },
  dispute: {
    action: 'I didn’t make this trade',
    deadline: 'Dispute it by {{deadline}}',
    title: 'Dispute this trade',
    message:
      'A moderator will read the last 10 messages of your chat. If the trade didn’t happen, it’s voided and its reviews are removed.',
    details: 'What happened?',
    placeholder: 'e.g. We chatted, but I never bought it',
    submit: 'Send dispute',
    sent: 'Dispute sent',
    states: {
      open: {
        title: 'Your dispute is being reviewed',
        message: 'We’ll notify you when a moderator decides.',
      },
      actioned: { title: 'Your dispute was reviewed', message: 'A moderator took action.' },
      dismissed: {
        title: 'Your dispute was reviewed',
        message: 'A moderator decided that the trade stands.',
      },
    },
  },
  suspension: {
    title: 'Your account is suspended',
    message:
      'You can’t post, chat, trade or enter raffles, and other members can’t see your profile.',
    reason: 'Reason',
  },
} as const;
