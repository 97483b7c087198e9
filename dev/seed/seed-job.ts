import type { Transaction } from 'firebase-admin/firestore';

import type { JobContent } from '@/domain/api/delivery-calls';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';
import type { SendOptions } from '@/domain/models/account';
import type { AttemptResult } from '@/domain/models/delivery';
import {
  type DeliveryRecord,
  type Job,
  type OutgoingFaxRecord,
  hashValue,
  replaceDeliveries,
  transitionDelivery,
} from '@/functions/src/delivery/job-records';
import { writeJobChange } from '@/functions/src/delivery/job-writes';
import { createDeliveryRecord } from '@/functions/src/delivery/submit-job';
import type { PreparedDocument } from '@/functions/src/documents/documents';
import { SCHEMA_VERSION } from '@/functions/src/platform/account-scope';
import type { ServerContext } from '@/functions/src/platform/server-context';

import type { DeliveryStep, FaxPlan, SentScenario } from './fax-plans';

const DEFAULT_OPTIONS: SendOptions = {
  telefaxMode: false,
  retryEnabled: true,
  retryAttempts: 3,
  retryIntervalMin: 5,
};
const SETUP_SECONDS_BY_RESULT: Record<AttemptResult, number> = {
  ok: 14,
  busy: 4,
  no_answer: 45,
  no_fax_tone: 38,
  start_timeout: 66,
  line_error: 23,
};
const SECONDS_PER_PAGE = 27;
const SENDER_ACTION_DELAY_MS = 12 * MINUTE_MS;

interface JobSeed {
  accountId: string;
  plan: FaxPlan<SentScenario>;
  prepared: PreparedDocument;
}

interface DeliveryVersion {
  delivery: DeliveryRecord;
  time: number;
}

function createJob({ accountId, plan, prepared: { document, tiffByteCount } }: JobSeed): Job {
  const { id, createdAt, numbers, scheduleLeadMs } = plan;
  const fields = {
    coverText: null,
    replyToId: null,
    scheduledAt: scheduleLeadMs ? createdAt + scheduleLeadMs : null,
  };
  const content: JobContent = {
    ...fields,
    faxId: id,
    recipients: numbers,
    pageIds: document.pages.map((page) => page.id),
    options: { ...DEFAULT_OPTIONS, ...plan.options },
  };
  const deliveries = numbers.map((number) =>
    createDeliveryRecord(accountId, content, number, createdAt),
  );
  const fax: OutgoingFaxRecord = {
    ...fields,
    ...content.options,
    schemaVersion: SCHEMA_VERSION,
    id,
    accountId,
    documentId: document.id,
    pageCount: document.pageCount,
    tiffByteCount,
    thumbnailUrl: document.pages[0].thumbnailUrl,
    createdAt,
    deliveryIds: deliveries.map((delivery) => delivery.id),
    version: 1,
    submitHash: hashValue(content),
    lastChangeHash: null,
  };
  return { fax, deliveries };
}

function applyStep(
  { delivery, time }: DeliveryVersion,
  step: DeliveryStep,
  fax: OutgoingFaxRecord,
): DeliveryVersion {
  if (step === 'cancel' || step === 'resend') {
    const actedAt = time + SENDER_ACTION_DELAY_MS;
    return { delivery: transitionDelivery(delivery, { type: step }, fax, actedAt), time: actedAt };
  }
  const startedAt = delivery.nextAttemptAt ?? time;
  const attemptId = hashValue([delivery.accountId, delivery.id, startedAt]);
  const pagesSentByResult: Partial<Record<AttemptResult, number>> = {
    ok: fax.pageCount,
    line_error: fax.pageCount - 1,
  };
  const pagesSent = pagesSentByResult[step] ?? 0;
  const durationSec = SETUP_SECONDS_BY_RESULT[step] + pagesSent * SECONDS_PER_PAGE;
  const endedAt = startedAt + durationSec * SECOND_MS;

  const queued = transitionDelivery(delivery, { type: 'woken' }, fax, startedAt);
  const inCall = transitionDelivery(queued, { type: 'claimed', attemptId }, fax, startedAt);
  const status = { state: 'ended', result: step, pagesSent, durationSec } as const;
  const report = { type: 'call_reported', attemptId, status, requestedAt: endedAt } as const;
  return { delivery: transitionDelivery(inCall, report, fax, endedAt), time: endedAt };
}

/** Replays the plan's history through the real state machine, and writes the job after each step. */
export function seedJob(context: ServerContext, transaction: Transaction, seed: JobSeed): void {
  const job = createJob(seed);
  let writtenJob: Job | null = null;

  for (const [index, steps] of seed.plan.histories.entries()) {
    let version = { delivery: job.deliveries[index], time: job.fax.createdAt };
    for (const step of steps) {
      version = applyStep(version, step, job.fax);
      const after = replaceDeliveries(writtenJob ?? job, [version.delivery]);
      const clock = { now: () => version.time };
      writeJobChange({ ...context, clock }, transaction, { before: writtenJob, after });
      writtenJob = after;
    }
  }
  if (!writtenJob) writeJobChange(context, transaction, { before: null, after: job });
}
