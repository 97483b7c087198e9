import type { deliveryCalls } from '@/domain/api/delivery-calls';
import { getReportPath } from '@/domain/api/file-paths';
import type { SentEntry } from '@/domain/models/entry';

import { getEntryRef, readSentEntry } from '../archive/entry-record';
import type { CallHandlers, FileRoute } from '../http/handler-types';
import { parseInput } from '../http/parse-input';
import type { ServerContext } from '../platform/server-context';
import { cancelJob, resendJob, sendJobNow } from './job-actions';
import { buildReport, reportLocaleSchema } from './report';
import { submitJob, updateJob } from './submit-job';

async function readJobResponse(
  { firestore }: ServerContext,
  accountId: string,
  faxId: string,
): Promise<{ entry: SentEntry }> {
  return { entry: await readSentEntry(getEntryRef(firestore, accountId, faxId)) };
}

export const deliveryCallHandlers: CallHandlers<keyof typeof deliveryCalls> = {
  async submitFax(context, { accountId }, request) {
    await submitJob(context, accountId, request);
    return readJobResponse(context, accountId, request.faxId);
  },
  async updateJob(context, { accountId }, request) {
    await updateJob(context, accountId, request);
    return readJobResponse(context, accountId, request.faxId);
  },
  async sendNow(context, { accountId }, { faxId }) {
    await sendJobNow(context, { accountId, faxId });
    return readJobResponse(context, accountId, faxId);
  },
  async cancelJob(context, { accountId }, request) {
    const { inCallCount } = await cancelJob(context, { ...request, accountId });
    return { ...(await readJobResponse(context, accountId, request.faxId)), inCallCount };
  },
  async resendNow(context, { accountId }, request) {
    await resendJob(context, { ...request, accountId });
    return readJobResponse(context, accountId, request.faxId);
  },
};

export const deliveryFileRoutes: FileRoute[] = [
  {
    method: 'get',
    path: getReportPath(':faxId'),
    async handleRequest(context, { accountId }, { params: { faxId }, query }) {
      const locale = parseInput(reportLocaleSchema, query);
      const bytes = await buildReport(context, { accountId, faxId }, locale);
      return { bytes, contentType: 'application/pdf' };
    },
  },
];
