import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { createDraftActions } from '@/services/drafts/draft-actions';
import { startDraftServices } from '@/services/drafts/draft-services';
import { createDraftStore } from '@/services/drafts/draft-store';
import { listPageViews } from '@/services/drafts/page-views';
import { createSession } from '@/services/session';

import { type FakeApiHandlers, installFakeApi } from './fake-api';
import { createFakePageServer, createPdfBytes } from './fake-page-server';
import { createFakeAuth, createFakeServices } from './fake-services';

const stopFunctions: (() => void)[] = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Writes a file as the document picker does. */
export function createPickedFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return { uri: file.uri, name, size: bytes.length, lastModified: 0 };
}

/** Runs pending work under fake timers, past the typing debounce and short of the first retry. */
export function flushWork() {
  return jest.advanceTimersByTimeAsync(900);
}

/** Starts the draft services of one account, as a launch of the app does. Needs fake timers. */
export async function launchDrafts({
  accountId = randomUUID() as string,
  server = createFakePageServer(),
  api = {} as FakeApiHandlers,
} = {}) {
  const requests = installFakeApi({ ...server.handlers, ...api });
  const session = createSession(createFakeServices({ auth: createFakeAuth(accountId) }), accountId);
  const store = createDraftStore();
  const onAccepted = jest.fn();
  const actions = createDraftActions(session, store, onAccepted);
  const stop = startDraftServices(session, store, actions);
  stopFunctions.push(stop);
  await flushWork();

  return {
    server,
    requests,
    session,
    store,
    actions,
    onAccepted,
    getDraft: () => store.getState().draft,
    listStatuses: () => listPageViews(store.getState(), true).map(({ status }) => status),
    async attachPdf(pageCount: number, byteCount?: number) {
      await actions.attachFiles([
        createPickedFile('form.pdf', createPdfBytes(pageCount, byteCount)),
      ]);
      await flushWork();
    },
    restart() {
      stop();
      return launchDrafts({ accountId, server, api });
    },
  };
}
