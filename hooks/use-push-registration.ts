import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { registerDevice, unregisterDevice } from '@/services/notifications/device-registration';
import type { PushChannel } from '@/services/push-channel';

import { usePreferences } from './use-preferences';

/** `in_app` shows banners only. `blocked` does too, because the device denies notifications. */
export type NotificationMode = 'off' | 'in_app' | 'blocked' | 'push';

/** Keeps this device's push token registered while the account has notifications on. */
export function usePushRegistration(): NotificationMode {
  const { pushChannel } = useServices();
  const session = useSession();
  const isEnabled = usePreferences().preferences?.notificationsEnabled;

  async function updateRegistration(channel: PushChannel): Promise<NotificationMode> {
    if (isEnabled) return (await registerDevice(session, channel)) ? 'push' : 'blocked';
    await unregisterDevice(session);
    return 'off';
  }

  const { data: mode = 'in_app' } = useQuery({
    queryKey: ['push-registration', isEnabled],
    queryFn:
      pushChannel && isEnabled !== undefined ? () => updateRegistration(pushChannel) : skipToken,
    staleTime: Infinity,
    // Switching notifications off and on again must register again.
    gcTime: 0,
  });
  return isEnabled === false ? 'off' : mode;
}
