export const settings = {
  title: 'Settings',
  groups: {
    preferences: 'Preferences',
    privacy: 'Privacy and safety',
    about: 'About',
    account: 'Account',
  },
  notifications: 'Notifications',
  language: { title: 'Language', system: 'System', en: 'English', ko: '한국어' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Version',
  email: 'Email',
  signOut: {
    label: 'Sign out',
    title: 'Sign out of Twofold?',
    message: 'Your drafts and recent searches will be removed from this device.',
  },
} as const;
