import { AppState } from 'react-native';

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { HEALTH_PATH } from '@/domain/api/calls';

/** Feeds react-query's `onlineManager`, which is the app's one source of connection state. */
export function startConnectivityMonitor(apiUrl: string): void {
  NetInfo.configure({
    // The default probe and Android's own check both ask Google, which some networks block.
    reachabilityUrl: `${apiUrl}${HEALTH_PATH}`,
    useNativeReachability: false,
    // Any HTTP response proves a connection; a bad status is reported as "Service unavailable".
    reachabilityTest: async () => true,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS sends no connectivity events to an app in the background.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}
