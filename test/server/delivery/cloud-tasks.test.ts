import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';

import { PROJECT_ID, REGION, getFunctionUrl } from '@/dev/addresses';
import { DAY_MS } from '@/domain/limits';
import { INITIAL_SEND_DEFAULTS } from '@/domain/models/account';
import type { SentFax } from '@/domain/models/fax';
import { getDeliveryRef } from '@/functions/src/delivery/job-records';
import { createCloudTasksQueue } from '@/functions/src/platform/cloud-tasks-queue';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';
import { signInApiUser } from '@/test/support/api-user';
import { renderTextPages } from '@/test/support/documents';
import { startLoopbackServer } from '@/test/support/loopback-server';

// Without a serviceAccountId, `enqueue` looks for default credentials.
const app = initializeApp(
  { projectId: PROJECT_ID, serviceAccountId: 'tasks@example.com' },
  randomUUID(),
);

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(app));

/** Schedules a fax through the `api` function in the Functions emulator. */
async function scheduleFax(scheduledAt: number) {
  const user = await signInApiUser({
    apiUrl: getFunctionUrl(Number(process.env.HOOPOE_BASE_PORT), 'api'),
    authEmulatorHost: String(process.env.FIREBASE_AUTH_EMULATOR_HOST),
  });
  await user.call('createAccount', {});
  const faxId = randomUUID();
  await user.call('submitFax', {
    faxId,
    recipients: [TEST_NUMBERS.ok.number],
    pageIds: await renderTextPages(user),
    options: INITIAL_SEND_DEFAULTS,
    scheduledAt,
  });
  const { fax } = await user.call('getFax', { faxId });
  return { accountId: user.accountId, deliveryId: (fax as SentFax).deliveries[0].id };
}

test('a task in the Tasks emulator runs the wakeUp function', async () => {
  expect(process.env.CLOUD_TASKS_EMULATOR_HOST).toBeDefined();
  const wakeUp = await scheduleFax(Date.now() + 20 * DAY_MS);
  const deliveryRef = getDeliveryRef(getFirestore(app), wakeUp);
  // `wakeAt` stays in the future, so no sweep or timer can find this delivery due.
  await deliveryRef.update({ nextAttemptAt: 0 });

  await createCloudTasksQueue(getFunctions(app), REGION).enqueueWakeUp(wakeUp, Date.now());

  const attemptsMade = await new Promise((resolve) => {
    const unsubscribe = deliveryRef.onSnapshot((snapshot) => {
      if (snapshot.data()?.status === 'scheduled') return;
      unsubscribe();
      resolve(snapshot.data()?.attemptsMade);
    });
  });
  expect(attemptsMade).toBe(1);
}, 120_000);

/** Enqueues one wake-up with `listener` in place of Cloud Tasks. */
async function enqueueToListener(listener: RequestListener, dueAt = 0) {
  const server = await startLoopbackServer(listener);
  const CLOUD_TASKS_EMULATOR_HOST = new URL(server.origin).host;
  jest.replaceProperty(process, 'env', { ...process.env, CLOUD_TASKS_EMULATOR_HOST });
  await createCloudTasksQueue(getFunctions(app), 'europe-west3')
    .enqueueWakeUp({ accountId: 'account', deliveryId: 'delivery' }, dueAt)
    .finally(server.close);
}

// The Tasks emulator ignores schedule times, so this test reads the request itself.
test("a task goes to its region's queue, without an id, for just after dueAt", async () => {
  const requests: { url?: string; body: unknown }[] = [];
  const recordRequest: RequestListener = async (request, response) => {
    requests.push({ url: request.url, body: await json(request) });
    response.end();
  };
  await enqueueToListener(recordRequest, Date.UTC(2027, 0, 10, 6));

  const [{ url, body }] = requests;
  expect(url).toBe(`/projects/${PROJECT_ID}/locations/europe-west3/queues/wakeUp/tasks`);
  expect(body).toHaveProperty('task.scheduleTime', '2027-01-10T06:00:00.100Z');
  expect(body).not.toHaveProperty('task.name');
});

test('a request that Cloud Tasks never answers rejects', async () => {
  await expect(enqueueToListener(() => {})).rejects.toThrow('did not answer');
});
