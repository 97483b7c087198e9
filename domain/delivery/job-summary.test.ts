import type { Delivery, DeliveryStatus } from '../models/delivery';
import { createDeliveryState } from './delivery-state';
import { summarizeJob } from './job-summary';

function summarizeDeliveries(...overrides: Partial<Delivery>[]) {
  const delivery = createDeliveryState({ id: 'd', faxId: 'f', toNumber: '+98211' }, null, 0);
  return summarizeJob(overrides.map((override) => ({ ...delivery, ...override })));
}

test.each<[DeliveryStatus[], DeliveryStatus]>([
  [['queued', 'awaiting_start', 'sending'], 'sending'],
  [['queued', 'awaiting_start'], 'awaiting_start'],
  [['retry_waiting', 'queued'], 'queued'],
  [['failed', 'retry_waiting'], 'retry_waiting'],
  [['cancelled', 'scheduled'], 'scheduled'],
  [['delivered', 'failed', 'cancelled'], 'failed'],
  [['cancelled', 'delivered'], 'delivered'],
  [['cancelled', 'cancelled'], 'cancelled'],
])('a job with deliveries %j is %s', (statuses, expectedStatus) => {
  const summary = summarizeDeliveries(...statuses.map((status) => ({ status })));
  expect(summary.status).toBe(expectedStatus);
});

test('pagesSent comes from calls in progress only', () => {
  const summary = summarizeDeliveries(
    { status: 'delivered', pagesSent: 12 },
    { status: 'sending', pagesSent: 3 },
  );
  expect(summary.pagesSent).toBe(3);
});

test('nextAttemptAt is the earliest of the deliveries', () => {
  const summary = summarizeDeliveries({ nextAttemptAt: 900 }, {}, { nextAttemptAt: 500 });
  expect(summary.nextAttemptAt).toBe(500);
});

test('lastError comes from a delivery that has the status of the job', () => {
  const summary = summarizeDeliveries(
    { status: 'cancelled', lastError: 'busy' },
    { status: 'failed', lastError: 'no_answer' },
  );
  expect(summary.lastError).toBe('no_answer');
});
