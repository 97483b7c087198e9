export const notifications = {
  received: 'You have a new fax',
  delivered: 'Your fax arrived',
  failed: 'Your fax didn’t go through',
  partlyFailed: 'Your fax didn’t reach everyone',
  unseenFailures_one: '{{count, number}} fax didn’t go through',
  unseenFailures_other: '{{count, number}} faxes didn’t go through',
  unseenFailuresDetail: 'Open to see why.',
  dismiss: 'Dismiss',
};
