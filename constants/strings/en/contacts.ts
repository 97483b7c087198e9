export const contacts = {
  title: 'Contacts',
  search: 'Search contacts',
  faxLabel: 'Fax',
  add: 'Add',
  addCount_one: 'Add {{count, number}} recipient',
  addCount_other: 'Add {{count, number}} recipients',
  typeNumber: 'Type a number',
  denied: {
    title: 'Hoopoe can’t see your contacts',
    message:
      'Contacts permission is turned off. You can allow it in settings, or type the number instead.',
  },
  unavailable: {
    title: 'Contacts aren’t available here',
    message:
      'This browser gives websites no permission to read contacts. You can type the number instead.',
  },
  limited: 'Hoopoe sees only the contacts you have chosen.',
  chooseMore: 'Choose more',
  empty: {
    title: 'No contacts with numbers',
    message: 'Contacts that have a phone number show here.',
  },
  noMatch: { title: 'No matching contacts', message: 'Try part of a name or a number.' },
  problem: {
    mobile: 'A mobile number can’t take a fax',
    premium: 'Premium numbers can’t be dialled',
    missing_area_code: 'Has no area code',
    extension: 'A fax can’t dial an extension',
    other: 'Not a valid fax number',
  },
};
