import { sweepDeletedAccounts } from './accounts/delete-account';
import { sweepFormerUsers } from './accounts/former-users';
import { sweepDeletedFaxes } from './archive/purge-faxes';
import { sweepDeliveries, sweepEndedCalls, sweepOrphanedLines } from './delivery/sweep-deliveries';
import { sweepDocuments } from './documents/sweep';
import { receiveInboundFaxes } from './inbound/receive-faxes';
import { sweepUnassignedFaxes } from './inbound/unassigned-faxes';
import { runIsolated } from './platform/run-isolated';
import type { ServerContext } from './platform/server-context';

type SweepTasks = Record<string, (context: ServerContext) => Promise<unknown>>;

/** Each group runs in order, and the groups run concurrently: a slow carrier delays only its own. */
const SWEEP_TASK_GROUPS: SweepTasks[] = [
  { sweepDeliveries },
  { receiveInboundFaxes },
  { sweepOrphanedLines, sweepEndedCalls },
  {
    sweepDeletedFaxes,
    sweepDocuments,
    sweepUnassignedFaxes,
    sweepDeletedAccounts,
    sweepFormerUsers,
  },
];

/** Does the work whose wake-up or callback was lost, and deletes what has expired. Never rejects. */
export async function runSweep(context: ServerContext): Promise<void> {
  await Promise.all(
    SWEEP_TASK_GROUPS.map(async (tasks) => {
      for (const [taskName, runTask] of Object.entries(tasks)) {
        await runIsolated(context.logger, 'Sweep task failed', { taskName }, () =>
          runTask(context),
        );
      }
    }),
  );
}
