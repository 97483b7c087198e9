import { DAY_MS } from '@/domain/limits';
import type { Sender } from '@/test/support/sender';
import type { TestServer } from '@/test/support/test-server';

/** Leaves the next test no mock, live job or recorded call, and a sender with full allowances. */
export async function resetServer(server: TestServer, sender: Sender) {
  jest.restoreAllMocks();
  await server.runUntilIdle();
  await sender.updateAccount({ canSend: true, dailyAllowance: {} });
  server.clock.advanceBy(DAY_MS);
  server.carrier.calls = [];
}
