import { RefreshControl, View } from 'react-native';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFax,
  createReceivedEntries,
  createReceivedEntry,
  createSentEntry,
} from './support/archive-fixtures';
import { FakeArchiveServer } from './support/fake-archive-server';
import { renderApp } from './support/render-app';

// Views have no size under Jest, and FlashList renders and pages by what it measures.
beforeAll(() => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_parent, onSuccess) => onSuccess(0, 0, 400, 50));
});

async function pressButton(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

async function searchByNumber(text: string) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search by number'), text);
}

test('search in Persian digits finds a fax beyond the loaded rows', async () => {
  const oldEntry = createReceivedEntry('old', { createdAt: 1, numbers: ['+983135550177'] });
  renderApp('/', new FakeArchiveServer([...createReceivedEntries(40), oldEntry]));
  await searchByNumber('\u202a۰۳۱ ۳۵۵۵');
  expect(await screen.findByText('031 3555 0177')).toBeOnTheScreen();
});

test('offline, a search says that it covers only saved faxes', async () => {
  renderApp('/archive', new FakeArchiveServer(createReceivedEntries(40)));
  await screen.findByTestId('fax-row-fax-0');
  act(() => onlineManager.setOnline(false));
  await searchByNumber('999');
  expect(await screen.findByText('Offline · searching saved faxes only')).toBeOnTheScreen();
  expect(screen.getByText(/The saved list goes back to 1\d Jun 2026/)).toBeOnTheScreen();
});

test('a proxy’s HTML error shows "Service unavailable" and keeps the rows', async () => {
  const server = new FakeArchiveServer(createReceivedEntries(1));
  renderApp('/', server);
  await screen.findByTestId('fax-row-fax-0');
  server.failureCode = 'service_unavailable';
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('Service unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('fax-row-fax-0')).toBeOnTheScreen();
});

test('a sent row shows page progress and the delivered count', async () => {
  const numbers = ['+982188776655', '+982188776656', '+982188776657'];
  const job = createSentEntry('job', {
    status: 'sending',
    numbers,
    deliveredCount: 2,
    pagesSent: 1,
  });
  renderApp('/sent', new FakeArchiveServer([job]));
  expect(await screen.findByText('Sending · 1 of 2 pages')).toBeOnTheScreen();
  expect(screen.getByText('2 pages · 2 of 3 delivered')).toBeOnTheScreen();
});

test('a fax delivered on a later day than it was submitted shows that day', async () => {
  const job = createSentEntry('job', { finishedAt: new Date(2026, 6, 25, 9).getTime() });
  renderApp('/sent', new FakeArchiveServer([job]));
  expect(await screen.findByText(/^Delivered · 25 Jul/)).toBeOnTheScreen();
});

test('without a caller ID the sender is unknown, and Reply asks for a number', async () => {
  renderApp('/fax/a', new FakeArchiveServer([createReceivedEntry('a', { numbers: [] })]));
  expect(await screen.findByText('Unknown sender')).toBeOnTheScreen();
  await pressButton('Reply');
  expect(await screen.findByLabelText('Fax number')).toHaveDisplayValue('');
});

test('the viewer draws a page at its physical proportions, not its pixel proportions', async () => {
  const entry = createReceivedEntry('a');
  renderApp('/fax/a?page=2', { api: { getFax: () => ({ fax: createFax(entry) }) } });
  await screen.findByLabelText('Page 2 of 2');
  expect(screen.UNSAFE_getByProps({ isZoomable: true }).props.aspectRatio).toBeCloseTo(
    1728 / 204 / (2292 / 196),
  );
});

test('an unreadable fax offers its original file', async () => {
  renderApp(
    '/fax/a',
    new FakeArchiveServer([createReceivedEntry('a', { status: 'unreadable', pageCount: 0 })]),
  );
  expect(await screen.findByLabelText('Share the original file')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Forward')).toBeNull();
});

test('an unknown fax id says that the fax is not there', async () => {
  renderApp('/fax/missing', new FakeArchiveServer());
  expect(await screen.findByText('This fax isn’t here')).toBeOnTheScreen();
});

test('Undo brings a deleted fax back to the Inbox', async () => {
  const server = new FakeArchiveServer([createReceivedEntry('a')]);
  renderApp('/fax/a', server);
  await pressButton('Delete');
  await screen.findByText('No faxes received yet');
  fireEvent.press(screen.getByText('Undo'));
  await screen.findByTestId('fax-row-a');
  await waitFor(() => expect(server.entries.get('a')?.deleted).toBe(false));
});
