import { randomUUID } from 'expo-crypto';
import type { Auth } from 'firebase/auth';
import * as z from 'zod/v3';

import { createEventDetector } from '@/domain/fax-events';
import type { Entry, EntryStatus } from '@/domain/models/entry';
import { type ApiClient, createApiClient } from '@/services/api/api-client';
import type { PushChannel } from '@/services/push-channel';
import { markServerTime } from '@/services/server-clock';
import { createValueStore } from '@/services/storage/value-store';
import { getFaxEventText } from '@/utils/fax-event-text';
import { formatFaxNumber } from '@/utils/format-number';
import { i18n } from '@/utils/i18n';
import { ignoreError } from '@/utils/ignore-error';

import { localNotifier } from './local-notifier';

const POLL_INTERVAL_MS = 3000;
const ACTIVE_STATUSES: EntryStatus[] = ['queued', 'sending', 'awaiting_start', 'retry_waiting'];
const devValues = createValueStore<'push-token'>('dev/');

/** Each poll returns the newest entries, and older jobs that were active in the previous poll. */
function createEntryPoller(api: ApiClient): () => Promise<Entry[]> {
  let activeIds: string[] = [];
  return async () => {
    const newest = await api.call('listFaxes', {});
    const active = await api.call('listFaxes', { filters: { statuses: ACTIVE_STATUSES } });
    const previousIds = activeIds;
    activeIds = active.entries.map((entry) => entry.id);
    const finishedIds = previousIds.filter((id) => !activeIds.includes(id));
    const finished = await Promise.all(finishedIds.map((faxId) => api.call('getFax', { faxId })));
    return [...newest.entries, ...finished.map(({ fax }) => fax.entry)];
  };
}

/** Stands in for a push service: polls while the app is open, and raises local notifications. */
export function createPollingPushChannel(apiUrl: string, auth: Auth): PushChannel {
  return {
    async register() {
      if (!(await localNotifier.requestPermission()))
        throw new Error('Notification permission was denied');
      const pushToken = (await devValues.readValue('push-token', z.string())) ?? randomUUID();
      await devValues.writeValue('push-token', pushToken);
      return pushToken;
    },
    onMessage(listener) {
      const accountId = auth.currentUser?.uid ?? '';
      const pollEntries = createEntryPoller(createApiClient(apiUrl, auth, accountId));
      const detectEvent = createEventDetector(markServerTime());

      async function notifyOfNewEvents(): Promise<void> {
        for (const entry of await pollEntries()) {
          const event = detectEvent(entry);
          if (!event) continue;
          const message = { event, accountId, faxId: entry.id };
          const language = i18n.language === 'fa' ? 'fa' : 'en';
          const name = entry.numbers[0]
            ? formatFaxNumber(entry.numbers[0], language)
            : i18n.t('common.unknownSender');
          await localNotifier.showNotification(
            getFaxEventText(i18n.t, event, entry, name),
            message,
          );
          listener(message);
        }
      }

      const timer = setInterval(() => notifyOfNewEvents().catch(ignoreError), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    onOpen: localNotifier.onOpen,
  };
}
