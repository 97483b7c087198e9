import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { hasDraftContent } from '@/domain/draft/draft';
import { flushWork, launchDrafts } from '@/test/app/support/draft-harness';
import storedDraft from '@/test/fixtures/device-v1/draft.json';

jest.useFakeTimers();

test('a 50-page draft comes back ready after a restart, without a request', async () => {
  const app = await launchDrafts();
  app.actions.setFields({ recipientText: '021 8877', options: { telefaxMode: true } });
  await app.attachPdf(50);

  const restartedApp = await app.restart();
  expect(restartedApp.getDraft()).toEqual(app.getDraft());
  expect(restartedApp.listStatuses()).toEqual(Array(50).fill('ready'));
  expect(restartedApp.requests).toEqual([]);
});

test('another account does not see the draft', async () => {
  const app = await launchDrafts();
  await app.attachPdf(1);
  const otherApp = await launchDrafts();
  expect(hasDraftContent(otherApp.getDraft())).toBe(false);
});

test('a restart deletes the files of removed pages, and keeps the rest', async () => {
  const app = await launchDrafts();
  await app.attachPdf(1, 100);
  await app.attachPdf(1, 200);
  app.actions.removePage(app.getDraft().pages[0].id);
  const restartedApp = await app.restart();
  expect(await restartedApp.session.draftFiles.listFiles()).toMatchObject([{ byteCount: 200 }]);
});

test('a failed save is reported until a retry succeeds', async () => {
  const app = await launchDrafts();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  app.actions.setFields({ recipientText: '021' });
  await flushWork();
  expect(app.store.getState().hasSaveFailed).toBe(true);

  app.actions.retrySaving();
  await flushWork();
  expect(app.store.getState().hasSaveFailed).toBe(false);
});

test('a draft stored in format version 1 opens', async () => {
  onlineManager.setOnline(false);
  await AsyncStorage.setItem('accounts/account-1/drafts/current', JSON.stringify(storedDraft));
  const app = await launchDrafts({ accountId: 'account-1' });
  expect(app.getDraft()).toMatchObject(storedDraft.value);
  // The last page is ready only if the keys of rendered pages still have their stored form.
  expect(app.listStatuses().at(-1)).toBe('ready');
});
