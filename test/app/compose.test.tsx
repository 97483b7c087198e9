import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';

import { ApiError } from '@/domain/api/errors';
import { INITIAL_SEND_DEFAULTS, type SendDefaults } from '@/domain/models/account';
import type { ReceivedEntry } from '@/domain/models/entry';

import { createFax, createPage, createReceivedEntry } from './support/archive-fixtures';
import { createPickedFile } from './support/draft-harness';
import type { FakeApiHandlers } from './support/fake-api';
import { createFakePageServer, createPdfBytes } from './support/fake-page-server';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

jest.mock('expo-document-picker');

async function typeRecipient(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Fax number'), text);
}

async function attachPdf(pageCount: number) {
  const assets = [createPickedFile('form.pdf', createPdfBytes(pageCount))];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('File');
}

async function composeFax(pageCount: number, api?: FakeApiHandlers) {
  const app = renderApp('/compose', { api: { ...createFakePageServer().handlers, ...api } });
  await typeRecipient('021 8877 6655');
  await attachPdf(pageCount);
  await screen.findByText(/on the line/);
  return app;
}

function openReceivedFax(fields: Partial<ReceivedEntry> = {}) {
  const fax = createFax(createReceivedEntry('received', fields));
  return renderApp('/fax/received', { api: { getFax: () => ({ fax }) } });
}

test('Send lands on the Sent tab with the queued row', async () => {
  const { getPathname } = await composeFax(2);
  await pressButton('Send');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(getPathname()).toBe('/sent');
});

test.each([
  ['cannot_send', 'Your account cannot send faxes right now', 0],
  ['service_unavailable', 'Service unavailable', 1],
  ['timeout', 'The server took too long to answer.', 1],
] as const)('%s shows "%s" and keeps the draft', async (code, message, retryButtonCount) => {
  await composeFax(1, { submitFax: () => Promise.reject(new ApiError(code, code)) });
  await pressButton('Send');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryAllByText('Try again')).toHaveLength(retryButtonCount);
  expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
});

test('a send whose answer was lost says that it may have been accepted', async () => {
  await composeFax(1, { submitFax: () => Promise.reject(new ApiError('offline', '')) });
  await pressButton('Send');
  expect(await screen.findByText(/^We may already have this fax/)).toBeOnTheScreen();
});

test('a long file shows how many of its pages are ready', async () => {
  const { handlers } = createFakePageServer();
  const renderPages = jest
    .fn(() => new Promise<never>(() => {}))
    .mockImplementationOnce(handlers.renderPages);
  renderApp('/compose', { api: { ...handlers, renderPages } });
  await attachPdf(40);
  expect(await screen.findByText('1 of 40 pages ready')).toBeOnTheScreen();
});

test('submitting an invalid number in Persian digits shows its error at once', async () => {
  renderApp('/compose');
  await typeRecipient('۱۲');
  fireEvent(screen.getByLabelText('Fax number'), 'submitEditing');
  expect(screen.getByText('Invalid fax number')).toBeOnTheScreen();
});

test('a blank page is flagged', async () => {
  const pages = [{ ...createPage('blank'), isBlank: true }];
  await composeFax(1, { renderPages: () => ({ sourcePageCount: 1, pages }) });
  expect(screen.getByText('Page 1 looks blank.')).toBeOnTheScreen();
});

test('a page removed in the preview comes back with Undo', async () => {
  await composeFax(2);
  await pressButton('Page 2');
  await pressButton('Remove');
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a text page that is emptied is removed on leaving it', async () => {
  renderApp('/compose', { api: createFakePageServer().handlers });
  await pressButton('Text page');
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Hello');
  fireEvent.changeText(screen.getByLabelText('Text'), '');
  await pressButton('Done');
  expect(await screen.findByText(/^Scan paper/)).toBeOnTheScreen();
});

test('defaults that arrive late do not override what the user changed', async () => {
  let resolveDefaults = (_response: { sendDefaults: SendDefaults }) => {};
  const response = new Promise<{ sendDefaults: SendDefaults }>(
    (resolve) => (resolveDefaults = resolve),
  );
  renderApp('/compose', { api: { getDefaults: () => response } });
  fireEvent.press(await screen.findByRole('switch', { name: /Telefax mode/ }));

  resolveDefaults({ sendDefaults: { ...INITIAL_SEND_DEFAULTS, retryEnabled: true } });
  await screen.findByRole('switch', { name: /Retry on failure/, checked: true });
  expect(screen.getByRole('switch', { name: /Telefax mode/ })).toBeChecked();
});

test('a failed save is shown', async () => {
  await composeFax(1);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  await typeRecipient('021');
  expect(await screen.findByText(/Your draft couldn’t be saved/)).toBeOnTheScreen();
});

test('a switchboard number offers Telefax mode', async () => {
  renderApp('/compose');
  await typeRecipient('021 96665');
  await pressButton('Use Telefax mode');
  expect(screen.getByRole('switch', { name: /Telefax mode/ })).toBeChecked();
});

test('Forward asks before replacing a reply, which is kept on request', async () => {
  const { getPathname } = openReceivedFax();
  await pressButton('Reply');
  await pressButton('Close');
  await pressButton('Forward');
  await pressButton('Keep draft');
  expect(getPathname()).toBe('/fax/received');

  act(() => router.push('/compose'));
  expect(await screen.findByLabelText('Remove 021 8877 6655')).toBeOnTheScreen();
});

test('a reply to an unknown sender asks for a number', async () => {
  openReceivedFax({ numbers: [] });
  await pressButton('Reply');
  expect(await screen.findByText(/^Type the fax number/)).toBeOnTheScreen();
});

test('forwarding 60 pages asks which to send', async () => {
  openReceivedFax({ pageCount: 60 });
  await pressButton('Forward');
  fireEvent(await screen.findByLabelText('Fax number'), 'appear');
  fireEvent.changeText(await screen.findByLabelText('From page'), '41');
  fireEvent.changeText(screen.getByLabelText('To page'), '60');
  await pressButton('Keep these pages');
  expect(await screen.findByText(/^20 pages · about/)).toBeOnTheScreen();
});

test('Sign opens the Page Editor with the reply behind it', async () => {
  const { getPathname } = openReceivedFax();
  await pressButton('Sign');
  await waitFor(() => expect(getPathname()).toBe('/compose/edit'));

  act(() => router.back());
  expect(await screen.findByText(/^2 pages · about/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
