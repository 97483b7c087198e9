import { ApiError } from '@/domain/api/errors';
import { hasDraftContent } from '@/domain/draft/draft';
import { HOUR_MS } from '@/domain/limits';
import { createFax, createSentEntry } from '@/test/app/support/archive-fixtures';
import { flushWork, launchDrafts } from '@/test/app/support/draft-harness';
import type { FakeApiHandlers } from '@/test/app/support/fake-api';

jest.useFakeTimers();

const NUMBER = '+982188776655';
const OTHER_NUMBER = '+982188776600';

async function launchWithReadyDraft(api?: FakeApiHandlers) {
  const app = await launchDrafts({ api });
  app.actions.setFields({ recipients: [NUMBER] });
  await app.attachPdf(2);
  return app;
}

async function launchWithJobEdit(api: FakeApiHandlers) {
  const app = await launchWithReadyDraft(api);
  const scheduledAt = Date.now() + HOUR_MS;
  app.actions.setFields({ scheduledAt, editedJob: { faxId: 'job', version: 1, scheduledAt } });
  return app;
}

test('Send is one request, and clears the draft and its files', async () => {
  const app = await launchWithReadyDraft();
  app.requests.length = 0;
  await app.actions.sendDraft();
  await flushWork();

  expect(app.requests.map(({ url }) => url)).toEqual(['/submitFax']);
  expect(hasDraftContent(app.getDraft())).toBe(false);
  expect(await app.session.draftFiles.listFiles()).toEqual([]);
});

test('a double tap makes one request', async () => {
  const app = await launchWithReadyDraft();
  await Promise.all([app.actions.sendDraft(), app.actions.sendDraft()]);
  expect(app.server.handlers.submitFax).toHaveBeenCalledTimes(1);
});

test('a retry after a timeout is the same fax', async () => {
  const app = await launchWithReadyDraft();
  app.server.loseNextSubmitAnswer();
  await app.actions.sendDraft();
  await app.actions.sendDraft();
  expect(app.server.contentByFaxId.size).toBe(1);
  expect(app.onAccepted).toHaveBeenCalledTimes(1);
});

test('a draft changed after a lost answer is not sent until the user agrees', async () => {
  const app = await launchWithReadyDraft();
  app.server.loseNextSubmitAnswer();
  await app.actions.sendDraft();
  app.actions.setFields({ recipients: [OTHER_NUMBER] });
  await app.actions.sendDraft();
  await app.actions.sendDraft();
  expect(app.getDraft().conflict).toBe('already_submitted');
  expect(app.server.contentByFaxId.size).toBe(1);

  app.actions.setFields({ conflict: null });
  await app.actions.sendDraft();
  expect(app.server.contentByFaxId.size).toBe(2);
});

test('a restart before the answer finds the accepted fax and clears the draft', async () => {
  const app = await launchWithReadyDraft();
  app.server.loseNextSubmitAnswer();
  await app.actions.sendDraft();
  const restartedApp = await app.restart();
  expect(restartedApp.onAccepted).toHaveBeenCalledTimes(1);
  expect(hasDraftContent(restartedApp.getDraft())).toBe(false);
});

test('a restart after a request that never arrived keeps the draft and sends nothing', async () => {
  const app = await launchWithReadyDraft();
  app.server.handlers.submitFax.mockRejectedValueOnce(new ApiError('offline', 'No route'));
  await app.actions.sendDraft();
  const restartedApp = await app.restart();
  expect(restartedApp.getDraft()).toEqual(app.getDraft());
  expect(app.server.contentByFaxId.size).toBe(0);
});

test('a change made during the request is kept as a draft', async () => {
  const app = await launchWithReadyDraft();
  const sending = app.actions.sendDraft();
  app.actions.setFields({ recipients: [NUMBER, OTHER_NUMBER] });
  await sending;
  expect(app.getDraft()).toMatchObject({
    recipients: [NUMBER, OTHER_NUMBER],
    conflict: 'already_submitted',
  });
});

test('pages that expired before Send are made again, and the fax goes', async () => {
  const app = await launchWithReadyDraft();
  app.server.expireUploadsAndPages();
  await Promise.all([app.actions.sendDraft(), flushWork()]);
  expect(app.server.contentByFaxId.size).toBe(1);
  expect(hasDraftContent(app.getDraft())).toBe(false);
});

test('a draft whose scheduled time has passed is not sent', async () => {
  const app = await launchWithReadyDraft();
  app.actions.setFields({ scheduledAt: Date.now() - 1 });
  await app.actions.sendDraft();
  expect(app.server.handlers.submitFax).not.toHaveBeenCalled();
});

test.each(['job_already_started', 'job_cancelled', 'not_found'] as const)(
  'an edit refused with %s stays as the draft of a new fax',
  async (code) => {
    const app = await launchWithJobEdit({
      updateJob: () => Promise.reject(new ApiError(code, code)),
    });
    const { pages } = app.getDraft();
    await app.actions.sendDraft();
    expect(app.getDraft()).toMatchObject({ pages, conflict: code, editedJob: null });
  },
);

test('an edit that lost to another device can be saved over it', async () => {
  const entry = createSentEntry('job', { status: 'scheduled' });
  const app = await launchWithJobEdit({
    getFax: () => ({ fax: { ...createFax(entry), version: 2 } }),
    updateJob({ version }) {
      if (version !== 2) throw new ApiError('version_conflict', `version is ${version}`);
      return { entry };
    },
  });
  await app.actions.sendDraft();
  expect(app.store.getState().sendError).toMatchObject({ code: 'version_conflict' });

  await app.actions.overwriteJob();
  expect(app.onAccepted).toHaveBeenCalledWith(entry);
  expect(app.server.handlers.submitFax).not.toHaveBeenCalled();
});
