import type { ReactNode } from 'react';

import type { CallStatus } from '@/functions/src/carrier/carrier';
import type { FakeCall } from '@/test/carrier/fake-carrier';
import { TEST_NUMBERS, getPoolNumber, isPoolNumber } from '@/test/carrier/fake-numbers';

import { renderHtmlPage } from './html-page';

export interface CallSummary extends Omit<FakeCall, 'tiff'> {
  status: CallStatus;
}

const CLOCK_STEPS_IN_SECONDS = {
  '1 minute': 60,
  '5 minutes': 300,
  '1 hour': 3600,
  '1 day': 86_400,
  '30 days': 30 * 86_400,
};
const MAX_LISTED_CALL_COUNT = 30;
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'long' });

function CallCard({ call }: { call: CallSummary }): ReactNode {
  const { status } = call;
  const receivedPageCount = 'pagesSent' in status ? status.pagesSent : 0;
  const pageUrls = Array.from(
    { length: receivedPageCount },
    (_, index) => `/calls/${call.attemptId}/pages/${index}`,
  );
  return (
    <div className="card">
      <strong>
        {call.toNumber}: {status.state === 'ended' ? status.result : status.state}
      </strong>
      <small>
        From {call.senderName} ({call.fromNumber}), {TIME_FORMAT.format(call.startedAt)},{' '}
        {receivedPageCount} of {call.pageCount} pages
      </small>
      {pageUrls.map((url, index) => (
        <a key={url} href={url}>
          <img src={url} alt={`Received page ${index + 1}`} loading="lazy" />
        </a>
      ))}
    </div>
  );
}

function InboundForm({ dialledNumber }: { dialledNumber: string | undefined }): ReactNode {
  return (
    <>
      <form method="post" action="/inbound#inbound">
        <label>
          Your number, from the Inbox
          <input name="toNumber" defaultValue={dialledNumber ?? getPoolNumber(0)} required />
        </label>
        <label>
          Caller ID
          <input name="callerId" defaultValue={TEST_NUMBERS.ok.number} />
        </label>
        <label>
          Pages
          <input name="pageCount" type="number" min={1} max={99} defaultValue={2} />
        </label>
        <button>Send</button>
        <button name="isComplete" value="false">
          Send and drop the line
        </button>
      </form>
      {dialledNumber && (
        <p role="status">
          {isPoolNumber(dialledNumber)
            ? `Sent to ${dialledNumber}.`
            : `Nothing was sent: “${dialledNumber}” is not a Hoopoe number.`}
        </p>
      )}
    </>
  );
}

/** `dialledNumber` is the number that was last submitted under "Send a fax in". */
export function renderFarMachinePage(
  calls: CallSummary[],
  now: number,
  dialledNumber?: string,
): string {
  return renderHtmlPage(
    'The far fax machine',
    <>
      <h2>Test numbers</h2>
      <table className="card">
        <tbody>
          {Object.values(TEST_NUMBERS).map(({ number, description }) => (
            <tr key={number}>
              <td>{number}</td>
              <td>{description}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <small>
        Any other number takes the fax. A fax to an account’s own number lands in its Inbox.
      </small>

      <h2>Server clock</h2>
      <p>{TIME_FORMAT.format(now)}</p>
      <form method="post" action="/clock">
        {Object.entries(CLOCK_STEPS_IN_SECONDS).map(([label, seconds]) => (
          <button key={label} name="seconds" value={seconds}>
            + {label}
          </button>
        ))}
      </form>

      <h2 id="inbound">Send a fax in</h2>
      <InboundForm dialledNumber={dialledNumber} />

      <h2>What arrived</h2>
      <form action="/">
        <button>Refresh</button>
      </form>
      <p>{calls.length === 0 && 'No calls yet.'}</p>
      {calls
        .slice(-MAX_LISTED_CALL_COUNT)
        .reverse()
        .map((call) => (
          <CallCard key={call.attemptId} call={call} />
        ))}
    </>,
  );
}
