import { PDFDocument } from '@cantoo/pdf-lib';

import { getReportPath } from '@/domain/api/file-paths';
import type { SentFax } from '@/domain/models/fax';
import type { Language } from '@/domain/models/primitives';
import { createReportContent } from '@/functions/src/delivery/report';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
import { type Sender, createSender } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

let server: TestServer;
let sender: Sender;
let fax: SentFax;

beforeAll(async () => {
  server = await startTestServer();
  sender = await createSender(server);
  const recipients = [TEST_NUMBERS.dropsOnce.number, TEST_NUMBERS.lost.number];
  const faxId = await sender.submitFax({ recipients, options: { retryEnabled: true } });
  await server.runUntilIdle();
  fax = await sender.getFax(faxId);
});
afterAll(() => server.close());

/** Returns the row values of the summary and of each recipient. */
function getReportValues(language: Language, timeZone: string, changes: Partial<SentFax> = {}) {
  const subject = { fax: { ...fax, ...changes }, account: sender.account, issuedAt: 0 };
  const { sections } = createReportContent(subject, { language, timeZone });
  return sections.map(({ rows }) => rows.map(({ value }) => value));
}

test('each call has its time with the offset, result, pages and duration', () => {
  expect(getReportValues('en', 'Asia/Tehran')[1]).toEqual([
    'Delivered',
    expect.stringMatching(/^10 January 2027.*09:30:00 GMT\+3:30\nThe line failed.*1 of 2 · 2 sec/),
    expect.stringMatching(/^10 January 2027.*09:35:04 GMT\+3:30\nDelivered.*2 of 2 · 3 sec/),
  ]);
});

test('an unknown outcome says that the fax may have arrived', () => {
  expect(getReportValues('en', 'UTC')[2][0]).toContain('the fax may have arrived');
});

test('Persian dates use the Jalali calendar and Persian digits', () => {
  expect(getReportValues('fa', 'Asia/Tehran')[1][1]).toContain('۲۰ دی ۱۴۰۵');
});

test('a time after the clocks go forward shows the new offset', () => {
  const scheduledAt = Date.UTC(2027, 2, 28, 1, 30);
  expect(getReportValues('en', 'Europe/Berlin', { scheduledAt })[0]).toEqual(
    expect.arrayContaining([
      expect.stringContaining('07:00:00 GMT+1'),
      expect.stringContaining('03:30:00 GMT+2'),
    ]),
  );
});

test.each(['en', 'fa'])('the route returns an A4 PDF in %s', async (language) => {
  const path = `${getReportPath(fax.entry.id)}?language=${language}&timeZone=Asia/Tehran`;
  const pdf = await PDFDocument.load(new Uint8Array(await sender.getFile(path)));
  expect(pdf.getPage(0).getWidth()).toBeCloseTo(595.3, 0);
});

test.each(['timeZone=Mars/Olympus', 'language=de'])('%s returns invalid_request', async (query) => {
  const download = sender.getFile(`${getReportPath(fax.entry.id)}?${query}`);
  await expect(download).rejects.toMatchObject({ code: 'invalid_request' });
});
