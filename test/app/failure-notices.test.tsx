import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/errors';
import type { Draft } from '@/domain/draft/draft';
import { createForwardDraft } from '@/domain/draft/draft-from-fax';
import type { Entry } from '@/domain/models/entry';
import * as entryDatabase from '@/services/archive/entry-database';
import { createAccountValueStore } from '@/services/storage/key-registry';

import { createPage, createSentEntry } from './support/archive-fixtures';
import type { FakeApiHandlers } from './support/fake-api';
import { createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

const UNCONFIRMED_MESSAGE = 'Your fax may not have been sent.';

async function launchWithDraft(url: string, fields: Partial<Draft>, api: FakeApiHandlers = {}) {
  const services = createFakeServices();
  await createAccountValueStore(services.auth.currentUser!.uid).writeValue('drafts/current', {
    ...createForwardDraft('draft', [createPage('page')]),
    recipients: ['+982188776655'],
    ...fields,
  });
  return renderApp(url, { services, api });
}

test('a send that fails after Compose was closed is reported', async () => {
  let rejectSubmission = (_error: ApiError) => {};
  const submission = new Promise<never>((_resolve, reject) => (rejectSubmission = reject));
  const submitFax = jest.fn(() => submission);
  await launchWithDraft('/compose', {}, { submitFax });
  fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));
  await waitFor(() => expect(submitFax).toHaveBeenCalled());
  fireEvent.press(screen.getByLabelText('Close'));
  await screen.findByText('No faxes received yet');

  rejectSubmission(new ApiError('timeout', ''));
  expect(await screen.findByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
});

test('a send that a restart interrupted offers its draft at launch', async () => {
  await launchWithDraft('/', { wasSubmitted: true });
  fireEvent.press(await screen.findByText('Open draft'));
  expect(await screen.findByLabelText('Page 1')).toBeOnTheScreen();
});

test('a failure banner is not replaced by the delivery of another fax', async () => {
  const observeChanges = jest.fn(
    (_sinceMicros: number, _observer: entryDatabase.ChangeObserver) => () => {},
  );
  jest.spyOn(entryDatabase, 'openEntryDatabase').mockResolvedValue({
    observeChanges,
    listUnreadEntries: async () => [],
    writeEdit: async () => true,
  });
  renderApp('/');
  await waitFor(() => expect(observeChanges).toHaveBeenCalled());

  const fields = { finishedAt: Date.now(), updatedAtMicros: 2 };
  const entries: Entry[] = [
    createSentEntry('failed-job', {
      ...fields,
      status: 'failed',
      deliveredCount: 0,
      lastError: 'busy',
    }),
    createSentEntry('delivered-job', fields),
  ];
  const [, observer] = observeChanges.mock.calls[0];
  await act(async () => observer.onChanges(entries, true));
  expect(await screen.findByText('Your fax didn’t go through')).toBeOnTheScreen();
});

test('an expired session closes the open dialog', async () => {
  const { services } = await launchWithDraft('/compose', {});
  fireEvent.press(await screen.findByLabelText('Discard draft'));
  await screen.findByText('Discard this draft?');
  await act(() => services.auth.signOut());
  await waitFor(() => expect(screen.queryByText('Discard this draft?')).toBeNull());
});
