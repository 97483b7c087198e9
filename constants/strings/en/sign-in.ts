export const signIn = {
  title: 'Sign in',
  tagline: 'Your fax machine, in your pocket',
  description: 'Scan, sign and send in a minute.\nReceive on a number of your own.',
  continueWithGoogle: 'Continue with Google',
  failed: 'We couldn’t sign you in. Check your connection and try again.',
  sessionExpired: 'Your session has expired. Sign in again; any draft is kept.',
};
