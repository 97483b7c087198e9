export const archive = {
  refresh: 'Refresh',
  unread: 'Unread',
  withOthers: '{{name}} and {{number, number}} more',
  sections: { active: 'In progress', upcoming: 'Upcoming' },
  search: { open: 'Search', close: 'Close search', label: 'Search by number' },
  clearFilters: 'Clear filters',
  direction: { title: 'Direction', any: 'All', received: 'Received', sent: 'Sent' },
  status: { title: 'Filter by status', any: 'Status' },
  dates: {
    title: 'Dates',
    any: 'Any date',
    lastDays: 'Last {{number, number}} days',
    from: 'First day',
    to: 'Last day',
    since: 'From {{from}}',
    until: 'Until {{to}}',
    between: '{{from}} – {{to}}',
    reversed: 'The last day is before the first day.',
  },
  empty: {
    inbox: {
      title: 'No faxes received yet',
      message: 'Share your number to receive your first.',
    },
    sent: {
      title: 'No faxes sent yet',
      message: 'Start a new fax, then follow its delivery here.',
    },
    archive: {
      title: 'Your archive is empty',
      message: 'Every fax that you send or receive is kept here.',
    },
  },
  noMatches: {
    title: 'No faxes match',
    searchHint: 'Type a whole number, or its first or last digits.',
    filterHint: 'Try other dates, or fewer filters.',
    action: 'Show all',
  },
  noSelection: { title: 'Choose a fax', message: 'It opens here, beside the list.' },
  offline: {
    unfiltered: 'showing saved faxes',
    filtered: 'searching saved faxes only',
    emptyTitle: 'No saved faxes to show',
    savedSince: 'The saved list goes back to {{date}}. The rest loads when you’re back online.',
    moreOnline: 'The full list loads when you’re back online.',
  },
};
