import { createSentEntry } from '@/test/app/support/archive-fixtures';

import { getFaxEventText } from './fax-event-text';
import { i18n } from './i18n';

test.each([
  [0, 'Your fax didn’t go through'],
  [1, 'Your fax didn’t reach everyone'],
])('a failed fax with %i of 2 delivered is titled "%s"', (deliveredCount, expectedTitle) => {
  const numbers = ['+982188776655', '+982188776656'];
  const entry = createSentEntry('job', { status: 'failed', numbers, deliveredCount });
  expect(getFaxEventText(i18n.getFixedT('en'), 'failed', entry, '').title).toBe(expectedTitle);
});
