import {
  FAX_TIME,
  createReceivedEntry,
  createSentEntry,
} from '@/test/app/support/archive-fixtures';

import { createEventDetector } from './fax-events';

function detectEvents(...entries: Parameters<ReturnType<typeof createEventDetector>>[0][]) {
  const detectEvent = createEventDetector(() => FAX_TIME);
  return entries.map((entry) => detectEvent(entry));
}

test('an event is reported once, however often its entry is seen', () => {
  const entry = createSentEntry('job');
  expect(detectEvents(entry, { ...entry, note: 'Edited' })).toEqual(['delivered', null]);
});

test('a resent job that fails again is a new event', () => {
  const entry = createSentEntry('job', { status: 'failed' });
  expect(detectEvents(entry, { ...entry, finishedAt: FAX_TIME + 1 })).toEqual(['failed', 'failed']);
});

test('an old fax that is marked unread is no event', () => {
  expect(
    detectEvents(createReceivedEntry('fax', { read: false, createdAt: FAX_TIME - 1 })),
  ).toEqual([null]);
});

test('a cancelled job is no event', () => {
  expect(detectEvents(createSentEntry('job', { status: 'cancelled' }))).toEqual([null]);
});
