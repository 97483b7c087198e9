import type { Transaction } from 'firebase-admin/firestore';

import type { JobContent } from '@/domain/api/delivery-calls';
import { ApiError } from '@/domain/api/errors';
import { createDeliveryState } from '@/domain/delivery/delivery-state';
import { getWakeAt } from '@/domain/delivery/timing';
import { API_TIMEOUT_MS } from '@/domain/limits';
import { parseRecipients } from '@/domain/recipients';
import { getScheduleError } from '@/domain/schedule';

import { requireAccount } from '../accounts/account-record';
import { prepareDocument, releaseDocument } from '../documents/documents';
import { SCHEMA_VERSION } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { assertJobScheduled } from './job-actions';
import { requireJob } from './job-reads';
import { type DeliveryRecord, type Job, hashValue } from './job-records';
import { changeJob } from './job-store';
import { assertCanSend, chargeSending } from './send-permission';

/** Returns the distinct E.164 numbers. Each recipient must be exactly one number. */
function parseRecipientNumbers(recipients: string[], country: string): string[] {
  const toNumbers = recipients.map((text, index) => {
    const { numbers, problems } = parseRecipients(text, country);
    if (numbers.length === 1 && problems.length === 0) return numbers[0];
    const reason = problems[0]?.reason ?? 'invalid';
    throw new ApiError('invalid_recipient', `recipients[${index}] was rejected: ${reason}`, {
      number: text,
      reason,
    });
  });
  return [...new Set(toNumbers)];
}

function assertValidSchedule(scheduledAt: number, now: number): void {
  const errorCode = getScheduleError(scheduledAt, now, API_TIMEOUT_MS);
  if (errorCode) {
    throw new ApiError(errorCode, `scheduledAt must be 2 minutes to 90 days after ${now}`);
  }
}

export function createDeliveryRecord(
  accountId: string,
  { faxId, scheduledAt }: Pick<JobContent, 'faxId' | 'scheduledAt'>,
  toNumber: string,
  now: number,
): DeliveryRecord {
  // A recipient keeps its id across edits, so a cancel from a stale screen still reaches it.
  const id = hashValue([faxId, toNumber]);
  const state = createDeliveryState({ id, faxId, toNumber }, scheduledAt, now);
  return {
    ...state,
    schemaVersion: SCHEMA_VERSION,
    accountId,
    wakeAt: getWakeAt(state, null, now),
    lineId: null,
    resendRequestId: null,
  };
}

/** Validates `content`, charges what it adds to `previous`, and attaches its document. */
async function buildJob(
  context: ServerContext,
  transaction: Transaction,
  {
    accountId,
    content,
    previous,
  }: { accountId: string; content: JobContent; previous: Job | null },
): Promise<Job> {
  const { faxId, scheduledAt, coverText, replyToId } = content;
  const now = context.clock.now();
  const account = await requireAccount(context.firestore, accountId, transaction);
  const toNumbers = parseRecipientNumbers(content.recipients, account.sendDefaults.defaultCountry);
  assertCanSend(context.settings, account, toNumbers);
  // An edit that keeps the time is accepted until the job starts.
  if (scheduledAt !== null && scheduledAt !== previous?.fax.scheduledAt) {
    assertValidSchedule(scheduledAt, now);
  }

  const prepared = await prepareDocument(context, transaction, accountId, content.pageIds);
  const { id: documentId, pageCount, pages } = prepared.document;
  const chargedCallCount = previous?.deliveries.length ?? 0;
  await chargeSending(context, transaction, account, {
    callCount: toNumbers.length - chargedCallCount,
    pageCount: toNumbers.length * pageCount - chargedCallCount * (previous?.fax.pageCount ?? 0),
  });
  if (previous && previous.fax.documentId !== documentId) {
    releaseDocument(context, transaction, accountId, previous.fax.documentId, faxId);
  }
  prepared.attachFax(faxId);

  const deliveries = toNumbers.map((number) =>
    createDeliveryRecord(accountId, content, number, now),
  );
  const fax = {
    ...content.options,
    schemaVersion: SCHEMA_VERSION,
    id: faxId,
    accountId,
    documentId,
    pageCount,
    tiffByteCount: prepared.tiffByteCount,
    thumbnailUrl: pages[0].thumbnailUrl,
    coverText,
    scheduledAt,
    replyToId,
    createdAt: previous?.fax.createdAt ?? now,
    deliveryIds: deliveries.map(({ id }) => id),
    version: (previous?.fax.version ?? 0) + 1,
    submitHash: previous?.fax.submitHash ?? hashValue(content),
    lastChangeHash: previous ? hashValue(content) : null,
  };
  return { fax, deliveries };
}

/** Idempotent: a repeat of an accepted request changes nothing and is not validated again. */
export function submitJob(
  context: ServerContext,
  accountId: string,
  content: JobContent,
): Promise<Job> {
  const { faxId } = content;
  return changeJob(context, { accountId, faxId }, async ({ job, entry }, transaction) => {
    if (!entry) return buildJob(context, transaction, { accountId, content, previous: null });
    if (job?.fax.submitHash === hashValue(content)) return job;
    throw new ApiError('already_submitted', `faxId ${faxId} belongs to a fax with other content`);
  });
}

/** Replaces a job that has not started. Idempotent, like `submitJob`. */
export function updateJob(
  context: ServerContext,
  accountId: string,
  content: JobContent & { version: number },
): Promise<Job> {
  const { faxId, version } = content;
  return changeJob(context, { accountId, faxId }, async (stored, transaction) => {
    const { job } = requireJob(stored, faxId);
    if (job.fax.lastChangeHash === hashValue(content)) return job;
    assertJobScheduled(job);
    if (version !== job.fax.version) {
      throw new ApiError(
        'version_conflict',
        `version is ${version}; the job has ${job.fax.version}`,
      );
    }
    return buildJob(context, transaction, { accountId, content, previous: job });
  });
}
