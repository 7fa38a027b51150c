export const account = {
  appName: 'Planogram',
  connect: 'Connect to sign in',
  email: 'E-mail',
  notNow: 'Not now',
  password: 'Password',
  renew: 'Your session has ended. Your changes are safe on this device.',
  secondTab: 'Already open in another tab',
  secondTabHint: 'Only one tab can hold your data. Close the other one, then try again.',
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  signOut: 'Sign out',
  storage: 'Your data could not be opened',
  tagline: 'Shelf plans that work without a signal',
  unsentTitle: 'Sign out with unsent work?',
  unsent_one: '1 change or file has not reached the server. It stays on this device until you sign in here again.',
  unsent_other:
    '{{count}} changes or files have not reached the server. They stay on this device until you sign in here again.',
} as const;
