import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/errors';
import {
  type DeliveryError,
  type DeliveryStatus,
  deliveryStatusSchema,
} from '@/domain/models/delivery';
import type { SentFax } from '@/domain/models/fax';

import { createFax, createSentEntry } from './support/archive-fixtures';
import type { FakeApiHandlers } from './support/fake-api';
import { renderApp } from './support/render-app';

function createJob(status: DeliveryStatus, lastError: DeliveryError | null) {
  const fax = createFax(createSentEntry('job', { status, lastError })) as SentFax;
  fax.deliveries = [
    {
      id: 'delivery',
      faxId: 'job',
      toNumber: '+982188776655',
      status,
      lastError,
      attemptsMade: 1,
      nextAttemptAt: null,
      pagesSent: 0,
    },
  ];
  return fax;
}

async function openJob(
  status: DeliveryStatus,
  lastError: DeliveryError | null = null,
  api: FakeApiHandlers = {},
) {
  const fax = createJob(status, lastError);
  renderApp('/job/job', { api: { getFax: () => ({ fax }), ...api } });
  await screen.findByText('Recipients');
}

const EXPECTED_ACTIONS: Partial<Record<DeliveryStatus, string[]>> = {
  scheduled: ['Send now', 'Edit', 'Cancel'],
  queued: ['Cancel'],
  retry_waiting: ['Cancel'],
  failed: ['Resend now'],
};

test.each(deliveryStatusSchema.options)(
  'a %s job offers only its allowed actions',
  async (status) => {
    await openJob(status);
    const offeredActions = ['Send now', 'Edit', 'Cancel', 'Resend now'].filter((label) =>
      screen.queryByText(label),
    );
    expect(offeredActions).toEqual(EXPECTED_ACTIONS[status] ?? []);
  },
);

test('a cancel that loses the race to the send says so', async () => {
  await openJob('queued', null, {
    cancelJob: () => Promise.reject(new ApiError('job_already_started', '')),
  });
  fireEvent.press(screen.getByText('Cancel'));
  fireEvent.press(await screen.findByText('Cancel fax'));
  expect(await screen.findByText('This fax has already started sending.')).toBeOnTheScreen();
});

test('retrying a resend that timed out repeats its requestId', async () => {
  const resendNow = jest.fn().mockRejectedValue(new ApiError('timeout', ''));
  await openJob('failed', 'busy', { resendNow });
  fireEvent.press(screen.getByText('Resend now'));
  fireEvent.press(await screen.findByText('Try again'));

  await waitFor(() => expect(resendNow).toHaveBeenCalledTimes(2));
  expect(resendNow.mock.calls[0][0].requestId).toEqual(expect.any(String));
  expect(resendNow.mock.calls[1]).toEqual(resendNow.mock.calls[0]);
});

test('Resend stays disabled until the job has been read again', async () => {
  const failedJob = createJob('failed', 'busy');
  const entry = { ...failedJob.entry, status: 'queued' as const };
  entry.updatedAtMicros += 1;
  const getFax = jest.fn().mockResolvedValue({ fax: failedJob });
  await openJob('failed', 'busy', { getFax, resendNow: () => ({ entry }) });
  getFax.mockReturnValue(new Promise(() => {}));

  fireEvent.press(screen.getByText('Resend now'));

  await screen.findByText('Queued');
  expect(screen.getByRole('button', { name: /^Resend now/ })).toBeDisabled();
});

test('resending a fax that may have arrived asks first', async () => {
  const resendNow = jest.fn();
  await openJob('failed', 'outcome_unknown', { resendNow });
  fireEvent.press(screen.getByText('Resend now'));

  expect(await screen.findByText('It may have arrived')).toBeOnTheScreen();
  expect(resendNow).not.toHaveBeenCalled();
});

test('a job whose details cannot be brought up to date shows the error', async () => {
  const entry = createSentEntry('job', { status: 'scheduled' });
  const getFax = jest.fn(async () => ({ fax: createFax(entry) }));
  const sendNow = () => ({ entry: { ...entry, status: 'queued' as const, updatedAtMicros: 2 } });
  await openJob('scheduled', null, { getFax, sendNow });

  getFax.mockRejectedValue(new ApiError('timeout', ''));
  fireEvent.press(screen.getByText('Send now'));
  const confirmButton = screen.getAllByText('Send now').at(-1)!;
  fireEvent.press(confirmButton);
  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
});
