export const compose = {
  keepDraft: 'Keep draft',
  replace: {
    title: 'Replace your draft?',
    message: 'You have a fax that is not sent yet. Starting this one discards it.',
    confirm: 'Replace',
  },
};
