export const settings = {
  sending: 'Sending',
  defaultCountry: 'Default country',
  defaults: 'Default send settings',
  defaultsDetail: 'New faxes start with these, on all your devices.',
  defaultsSaved: 'Default settings saved',
  noRetry: 'No retries',
  signatures: 'Saved signatures',
  app: 'App',
  notifications: {
    title: 'Notifications',
    off: 'No alerts. Tabs still show badges.',
    in_app: 'Banners for new, delivered and failed faxes, only while Hoopoe is open.',
    blocked: 'This device blocks notifications, so you get banners only while Hoopoe is open.',
    push: 'For new, delivered and failed faxes.',
  },
  language: { title: 'Language', system: 'Same as the device', en: 'English', fa: 'فارسی' },
  colorScheme: { title: 'Theme', system: 'Same as the device', light: 'Light', dark: 'Dark' },
  storage: {
    title: 'Offline storage',
    used: '{{megabytes, number}} MB of saved faxes',
    clearTitle: 'Clear offline storage?',
    clearMessage:
      'Your faxes stay in your account and download again when you open them. Your draft is kept.',
  },
  account: 'Account',
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'The faxes saved on this device are removed. They stay in your account, and scheduled faxes still go.',
    draftMessage:
      'You have an unsent draft. Signing out deletes it, and the faxes saved on this device.',
    unsyncedMessage: 'Some notes or signatures haven’t reached your account yet, and will be lost.',
  },
  deleteAccount: {
    title: 'Delete account',
    question: 'Delete your account?',
    message:
      'Waiting faxes are cancelled. Your archive, signatures and fax number are removed for good. This can’t be undone.',
    confirm: 'Delete everything',
    inProgress: 'Deleting…',
    done: 'Your account has been deleted',
  },
  version: 'Hoopoe {{version}}',
};
