import { Platform } from 'react-native';

import * as z from 'zod/v3';

import type { PushChannel } from '../push-channel';
import type { Session } from '../session';

const DEVICE_PLATFORM = Platform.select({
  ios: 'ios',
  android: 'android',
  default: 'web',
} as const);

export async function unregisterDevice({ api, values }: Session): Promise<void> {
  const pushToken = await values.readValue('push-token', z.string());
  if (pushToken === null) return;
  await api.call('unregisterDeviceToken', { pushToken });
  await values.deleteValues(['push-token']);
}

/** Resolves to false when the device does not allow notifications. */
export async function registerDevice(
  { api, values }: Session,
  pushChannel: PushChannel,
): Promise<boolean> {
  const pushToken = await pushChannel.register().catch(() => null);
  if (pushToken === null) return false;
  // Stored first, so that sign-out can unregister even if the call's response is lost.
  await values.writeValue('push-token', pushToken);
  await api.call('registerDeviceToken', { pushToken, platform: DEVICE_PLATFORM });
  return true;
}
