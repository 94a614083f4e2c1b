export const privacy = {
  export: {
    label: 'Download my data',
    description: 'Your profile and activity (JSON)',
    progress: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete account',
    heading: 'Before you go',
    introduction: 'Your account is deleted right away, on every device. We can’t bring it back.',
    suspensionWarning:
      'Your account is suspended, so you won’t be able to sign up again. We keep a one-way code of your email address for this.',
    deleted: {
      title: 'What is deleted',
      profile: 'Your email address, nickname and profile',
      content: 'Your posts, comments, listings and photos',
      entries:
        'Your entries and delivery details. A prize you haven’t received goes to the next in line.',
      activity: 'Your likes, follows, saves and notifications',
    },
    retained: {
      title: 'What stays, without your name',
      reviews: 'Reviews, and the title and price of completed trades',
      messages: 'The text of your messages, in the other member’s chat',
      tickets: 'Raffle tickets, so draws can still be checked',
      reports: 'Copies of reported content, until 90 days after the report is closed',
    },
    acknowledgement: 'I understand this can’t be undone',
    submit: 'Delete my account',
    confirmation: {
      title: 'Delete your account?',
      message: 'You’ll be signed out, and your profile, posts and photos will be gone for good.',
      label: 'Delete',
    },
    success: 'Your account is deleted',
  },
} as const;
