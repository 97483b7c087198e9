import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  MAX_ANNOTATION_COUNT,
  MAX_ANNOTATION_TEXT_LENGTH,
  MAX_COVER_TEXT_LENGTH,
  MAX_FAX_BYTES,
  MAX_PAGE_COUNT,
  MAX_RECIPIENT_COUNT,
  MAX_RETRY_ATTEMPTS,
  MAX_RETRY_INTERVAL_MIN,
  MAX_SCHEDULE_LEAD_MS,
  MAX_TEXT_LENGTH,
} from '@/domain/limits';
import type { Annotation } from '@/domain/models/document';
import { MAX_SEARCH_LENGTH } from '@/domain/models/entry';
import { MAX_PATH_LENGTH } from '@/domain/models/signature';
import { readFixture, uploadBytes } from '@/test/support/documents';
import { DRAWING, SIGNATURE_BOX } from '@/test/support/populated-account';
import { type Sender, createSender, getOkNumber } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

let server: TestServer;
let user: Sender;

beforeAll(async () => {
  server = await startTestServer();
  user = await createSender(server, 1);
});
afterAll(() => server.close());

function renderText(text: string) {
  return user.call('renderPages', { source: { kind: 'text', text }, pageLimit: 1 });
}

async function annotatePage(annotations: Annotation[] = [SIGNATURE_BOX]) {
  const overlayUploadId = await uploadBytes(user, readFixture('awkward/transparent.png'));
  return user.call('annotatePage', { pageId: user.pageIds[0], overlayUploadId, annotations });
}

async function downloadPdf() {
  return user.getFile((await user.getFax(await user.submitFax())).document.pdfUrl);
}

interface LimitCase {
  name: string;
  limit: number;
  code?: string;
  sendRequest(amount: number): Promise<unknown>;
}

const LIMIT_CASES: LimitCase[] = [
  {
    name: 'recipients',
    limit: MAX_RECIPIENT_COUNT,
    sendRequest: (count) =>
      user.submitFax({ recipients: [...Array(count).keys()].map(getOkNumber) }),
  },
  {
    name: 'pages',
    limit: MAX_PAGE_COUNT,
    sendRequest: (count) => user.submitFax({ pageIds: Array(count).fill(user.pageIds[0]) }),
  },
  {
    name: 'upload bytes',
    limit: MAX_FAX_BYTES,
    code: 'too_many_bytes',
    sendRequest: (byteCount) => user.call('startUpload', { uploadId: randomUUID(), byteCount }),
  },
  {
    name: 'schedule lead time',
    limit: MAX_SCHEDULE_LEAD_MS,
    code: 'schedule_too_far',
    sendRequest: (leadMs) => user.submitFax({ scheduledAt: server.clock.now() + leadMs }),
  },
  {
    name: 'retry attempts',
    limit: MAX_RETRY_ATTEMPTS,
    sendRequest: (retryAttempts) => user.submitFax({ options: { retryAttempts } }),
  },
  {
    name: 'retry interval',
    limit: MAX_RETRY_INTERVAL_MIN,
    sendRequest: (retryIntervalMin) => user.submitFax({ options: { retryIntervalMin } }),
  },
  {
    name: 'cover text length',
    limit: MAX_COVER_TEXT_LENGTH,
    sendRequest: (length) => user.submitFax({ coverText: 'a'.repeat(length) }),
  },
  {
    name: 'text length',
    limit: MAX_TEXT_LENGTH,
    sendRequest: (length) => renderText(''.padEnd(length, 'fill ')),
  },
  {
    name: 'annotations',
    limit: MAX_ANNOTATION_COUNT,
    sendRequest: (length) =>
      annotatePage(Array.from({ length }, (_, index) => ({ ...SIGNATURE_BOX, id: `${index}` }))),
  },
  {
    name: 'annotation text length',
    limit: MAX_ANNOTATION_TEXT_LENGTH,
    sendRequest: (length) =>
      annotatePage([{ ...SIGNATURE_BOX, kind: 'text', text: 'ی'.repeat(length) }]),
  },
  {
    name: 'signature path length',
    limit: MAX_PATH_LENGTH,
    sendRequest: (length) =>
      user.call('saveSignature', {
        signatureId: randomUUID(),
        drawing: { ...DRAWING, path: DRAWING.path.padEnd(length, ' 1') },
      }),
  },
  {
    name: 'search length',
    limit: MAX_SEARCH_LENGTH,
    sendRequest: (length) => user.call('listFaxes', { filters: { search: '1'.repeat(length) } }),
  },
];

describe.each(LIMIT_CASES)(
  'the limit on $name',
  ({ limit, code = 'invalid_request', sendRequest }) => {
    test(`accepts ${limit}`, async () => {
      await expect(sendRequest(limit)).resolves.toBeDefined();
    });

    test.each([limit + 1, limit * 10])('refuses %i', async (amount) => {
      await expect(sendRequest(amount)).rejects.toMatchObject({ code });
    });
  },
);

describe('a daily allowance of two rendered pages', () => {
  const REFUSAL = { code: 'allowance_exceeded', details: { allowance: 'renderedPages' } };

  beforeEach(async () => {
    user = await createSender(server, 1);
    await user.updateAccount({ dailyAllowance: { renderedPages: 2 } });
    await downloadPdf();
  });

  test.each([
    ['renderPages', () => renderText('Text')],
    ['annotatePage', () => annotatePage()],
  ])('admits one PDF and one %s call', async (_name, render) => {
    await render();
    await expect(render()).rejects.toMatchObject(REFUSAL);
  });

  test('counts a render that fails', async () => {
    await expect(renderText('a\n'.repeat(5000))).rejects.toMatchObject({ code: 'too_many_pages' });
    await expect(renderText('Text')).rejects.toMatchObject(REFUSAL);
  });

  test('does not apply to a PDF that is already stored', async () => {
    await renderText('Text');
    await expect(downloadPdf()).resolves.toBeDefined();
  });

  test('is whole again on the next day', async () => {
    server.clock.advanceBy(DAY_MS);
    await renderText('Text');
    await expect(renderText('Text')).resolves.toBeDefined();
  });
});
