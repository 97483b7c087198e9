import type { CallStatus } from '@/domain/delivery/call-status';

import { findAccount } from '../accounts/account-record';
import type { ServerContext } from '../platform/server-context';
import { type DeliveryRecord, type OutgoingFaxRecord, getDeliveryLogFields } from './job-records';
import { findLine } from './lines';

/** Relative to the `carrier` function. The token is in the path: Asterisk drops a query string. */
export function getCarrierDocumentPath(documentToken: string): string {
  return `/documents/${documentToken}/fax.tif`;
}

/** Returns null when the request fails. The next wake-up asks the carrier what happened. */
async function requestCarrier<Result>(
  { logger }: ServerContext,
  delivery: DeliveryRecord,
  sendRequest: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await sendRequest();
  } catch (error) {
    // A carrier's message can quote the number dialled.
    const maskedError = String(error).replace(/\d{7,}/g, '[digits]');
    logger.warn('Carrier request failed', {
      ...getDeliveryLogFields(delivery),
      error: maskedError,
    });
    return null;
  }
}

/** Returns null when the carrier is unreachable. */
export function requestCallStatus(
  context: ServerContext,
  delivery: DeliveryRecord,
  attemptId: string,
): Promise<CallStatus | null> {
  return requestCarrier(context, delivery, () => context.carrier.getStatus(attemptId));
}

/** Hands a claimed attempt to the carrier. Does nothing unless the attempt holds a line. */
export async function dialAttempt(
  context: ServerContext,
  fax: OutgoingFaxRecord,
  delivery: DeliveryRecord,
  attemptId: string,
): Promise<void> {
  const [line, account] = await Promise.all([
    findLine(context.firestore, 'attemptId', attemptId),
    findAccount(context.firestore, fax.accountId),
  ]);
  if (!line || !account) return;
  await requestCarrier(context, delivery, () =>
    context.carrier.send({
      attemptId,
      toNumber: line.toNumber,
      fromNumber: account.incomingFaxNumber,
      senderName: account.displayName,
      telefaxMode: fax.telefaxMode,
      pageCount: fax.pageCount,
      documentUrl: context.settings.carrierFunctionUrl + getCarrierDocumentPath(line.documentToken),
      documentByteCount: fax.tiffByteCount,
    }),
  );
}
