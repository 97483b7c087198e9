import type { CallSummary } from '@/dev/stand-ins/far-machine-page';
import { SECOND_MS } from '@/domain/limits';

import { STAND_INS_URL } from './backend-urls';

async function sendRequest(path: string, form?: Record<string, string>): Promise<Response> {
  const init = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(`${STAND_INS_URL}${path}`, init);
  if (!response.ok)
    throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
  return response;
}

/** The calls that the fake carrier made for the account with `fromNumber`, oldest first. */
export async function listCallsFrom(fromNumber: string): Promise<CallSummary[]> {
  const calls: CallSummary[] = await (await sendRequest('/calls')).json();
  return calls.filter((call) => call.fromNumber === fromNumber);
}

/** One page of the TIFF that the carrier was given, as a PNG. */
export async function readCallPage(attemptId: string, pageIndex: number): Promise<Buffer> {
  return Buffer.from(
    await (await sendRequest(`/calls/${attemptId}/pages/${pageIndex}`)).arrayBuffer(),
  );
}

export async function getServerClockTime(): Promise<number> {
  return (await sendRequest('/clock')).json();
}

/** All tests share this clock, and it never moves back. */
export async function advanceServerClock(durationMs: number): Promise<void> {
  await sendRequest('/clock', { seconds: String(durationMs / SECOND_MS) });
}

/** Sends `tiff`, or a sample form of `pageCount` pages. */
export async function sendInboundFax(
  toNumber: string,
  {
    callerId = '+982188776655',
    pageCount = 2,
    isComplete = true,
    tiff = Buffer.alloc(0) as Buffer,
  } = {},
): Promise<void> {
  await sendRequest('/inbound', {
    toNumber,
    callerId,
    pageCount: String(pageCount),
    isComplete: String(isComplete),
    tiff: tiff.toString('base64'),
  });
}
