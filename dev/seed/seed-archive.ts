import type { Transaction } from 'firebase-admin/firestore';

import { getEntryCollection, updateEntry } from '@/functions/src/archive/entry-record';
import { type PreparedDocument, prepareDocument } from '@/functions/src/documents/documents';
import { savePages } from '@/functions/src/documents/pages';
import { mapFileOperations } from '@/functions/src/documents/stored-files';
import {
  TIFF_CONTENT_TYPE,
  createIncomingFax,
  getStoredOriginalPath,
} from '@/functions/src/inbound/incoming-fax';
import type { ServerContext } from '@/functions/src/platform/server-context';
import { buildFaxTiff } from '@/functions/src/rendering/formats/tiff-writer';

import { drawPages } from './draw-pages';
import { type FaxPlan, planFaxes } from './fax-plans';
import type { SampleDocument } from './sample-documents';
import { seedJob } from './seed-job';

const DEFAULT_FAX_COUNT = 300;
const FAXES_PER_TRANSACTION = 50;
const TIFF_HEADER_BYTE_COUNT = 8;

function isUnreadable(plan: FaxPlan): boolean {
  return plan.direction === 'received' && plan.status === 'unreadable';
}

function writeFax(
  context: ServerContext,
  transaction: Transaction,
  { accountId, plan, prepared }: { accountId: string; plan: FaxPlan; prepared: PreparedDocument },
): void {
  if (!isUnreadable(plan)) prepared.attachFax(plan.id);
  if (plan.direction === 'sent') {
    seedJob(context, transaction, { accountId, plan, prepared });
  } else {
    createIncomingFax(context.firestore, transaction, {
      id: plan.id,
      accountId,
      fromNumber: plan.numbers[0] ?? null,
      receivedAt: plan.createdAt,
      document: isUnreadable(plan) ? null : prepared.document,
      isComplete: plan.status !== 'incomplete',
    });
  }
  const entryRef = getEntryCollection(context.firestore, accountId).doc(plan.id);
  updateEntry(transaction, entryRef, { read: !plan.isUnread, note: plan.note ?? '' });
}

async function seedFaxesOfSample(
  context: ServerContext,
  accountId: string,
  sample: SampleDocument,
  plans: FaxPlan[],
): Promise<void> {
  const pages = await drawPages(sample);
  const savedPages = await savePages(context, accountId, {
    sourceKey: 'seed',
    origin: { source: 'file', upload: null, signatureIds: [] },
    pages,
  });
  const pageIds = savedPages.map((page) => page.id);

  const tiff = buildFaxTiff(pages.map((page) => page.data));
  const receivedPlans = plans.filter((plan) => plan.direction === 'received');
  await mapFileOperations(receivedPlans, (plan) => {
    const bytes = isUnreadable(plan) ? tiff.subarray(0, TIFF_HEADER_BYTE_COUNT) : tiff;
    const path = getStoredOriginalPath(accountId, plan.id);
    return context.fileStore.writeFile(path, bytes, TIFF_CONTENT_TYPE);
  });

  // The first fax commits alone, because a new Document is created with exactly one fax.
  const batches = [plans.slice(0, 1)];
  for (let start = 1; start < plans.length; start += FAXES_PER_TRANSACTION) {
    batches.push(plans.slice(start, start + FAXES_PER_TRANSACTION));
  }
  for (const batch of batches) {
    await context.firestore.runTransaction(async (transaction) => {
      const prepared = await prepareDocument(context, transaction, accountId, pageIds);
      for (const plan of batch) writeFax(context, transaction, { accountId, plan, prepared });
    });
  }
}

/**
 * Fills an account's archive with a year of sample faxes, through the server's own record writers.
 * A repeated call adds only the faxes that an interrupted call left out.
 */
export async function seedArchive(
  context: ServerContext,
  accountId: string,
  faxCount = DEFAULT_FAX_COUNT,
): Promise<void> {
  const entries = await getEntryCollection(context.firestore, accountId).select().get();
  const existingIds = new Set(entries.docs.map((entry) => entry.id));
  const plans = planFaxes(faxCount, context.clock.now()).filter(({ id }) => !existingIds.has(id));
  await Promise.all(
    [...new Set(plans.map((plan) => plan.sample))].map((sample) => {
      const samplePlans = plans.filter((plan) => plan.sample === sample);
      return seedFaxesOfSample(context, accountId, sample, samplePlans);
    }),
  );
}
