/** The first screen of each session status. */
export const HOME_PATHS = {
  signedOut: '/sign-in',
  unregistered: '/register',
  suspended: '/suspended',
  signedIn: '/',
} as const;
