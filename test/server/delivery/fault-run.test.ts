import { runWithFaults } from '@/bench/delivery/fault-run';

test('under injected faults, no fax is lost, doubled, early or sent after a cancel', async () => {
  const result = await runWithFaults({ seed: 1, deliveryCount: 24, accountCount: 3, lineCount: 3 });
  expect(result.callCount).toBeGreaterThan(15);
  expect(result.violations).toEqual({
    lost: 0,
    duplicateCalls: 0,
    early: 0,
    calledAfterCancel: 0,
    wrongStatus: 0,
  });
}, 120_000);
