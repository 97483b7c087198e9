import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useQuery } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';

export interface CameraAccess {
  status: 'checking' | 'granted' | 'denied' | 'unavailable';
  /** Call when the preview fails to start: the camera is missing, or another app holds it. */
  reportFailure(): void;
  retryAccess(): void;
}

/** Asks for the camera on mount, and reads a denied permission again on return from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission?.granted === false;
  // A browser reports a missing camera as a denied permission. Phones cannot be asked in advance.
  const {
    data: hasCamera,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['has-camera'],
    queryFn: async () => Platform.OS !== 'web' || CameraView.isAvailableAsync(),
    networkMode: 'always',
  });

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [isDenied, readPermission]);

  function getStatus(): CameraAccess['status'] {
    if (hasFailed || hasCamera === false) return 'unavailable';
    if (!permission || isPending) return 'checking';
    return isDenied ? 'denied' : 'granted';
  }

  return {
    status: getStatus(),
    reportFailure: () => setHasFailed(true),
    retryAccess() {
      setHasFailed(false);
      void refetch();
      void requestPermission();
    },
  };
}
