import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFax, createReceivedEntry } from '@/test/app/support/archive-fixtures';
import { installFakeApi } from '@/test/app/support/fake-api';
import { FakeArchiveServer } from '@/test/app/support/fake-archive-server';
import { createFakeServices } from '@/test/app/support/fake-services';

import { prefetchFaxFiles } from '../archive/fax-cache';
import { type Session, createSession } from '../session';
import { shareApiFile, shareFaxPdf } from './share-fax';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FAX = createFax(createReceivedEntry('fax'));

let server: FakeArchiveServer;
let session: Session;

async function readSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return Buffer.from(await new File(uri).bytes()).toString();
}

beforeEach(() => {
  server = new FakeArchiveServer();
  installFakeApi(server.api);
  const services = createFakeServices();
  session = createSession(services, services.auth.currentUser!.uid);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write('printed on the phone');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('the shared PDF is named after the time and the number', async () => {
  await shareFaxPdf(session, FAX);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/fax-2026-06-1\d-\d{4}-982188776655\.pdf$/),
    { mimeType: 'application/pdf' },
  );
});

test('offline, the server’s PDF is shared from the cache', async () => {
  await prefetchFaxFiles(session, FAX);
  server.failureCode = 'offline';
  await shareFaxPdf(session, FAX);
  expect(await readSharedFile()).toBe(FAX.document!.pdfUrl);
});

test.each([2, 50])(
  'offline with only the images, %i pages are printed on A4',
  async (pageCount) => {
    const fax = createFax(createReceivedEntry('fax', { pageCount }));
    for (const page of fax.document!.pages) await session.fileCache.prefetchFile(page.imageUrl);
    server.failureCode = 'offline';
    await shareFaxPdf(session, fax);

    const { html, ...paperSize } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
    expect(html!.match(/<img /g)).toHaveLength(pageCount);
    expect(paperSize).toEqual({ width: 595, height: 842 });
    expect(await readSharedFile()).toBe('printed on the phone');
  },
);

test('offline with a page missing, no partial PDF is shared', async () => {
  await session.fileCache.prefetchFile(FAX.document!.pages[0].imageUrl);
  server.failureCode = 'offline';
  await expect(shareFaxPdf(session, FAX)).rejects.toMatchObject({ code: 'offline' });
});

test('a transmission report is downloaded again for each share', async () => {
  await shareApiFile(session, '/faxes/fax/report.pdf', 'report.pdf');
  server.api.downloadFile.mockReturnValue(Uint8Array.from(Buffer.from('second report')));
  await shareApiFile(session, '/faxes/fax/report.pdf', 'report.pdf');
  expect(await readSharedFile()).toBe('second report');
});
