import type { ReactNode } from 'react';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { ServicesContext } from '@/contexts/services-context';
import type { AppServices } from '@/services/app-services';
import { startConnectivityMonitor } from '@/services/connectivity';
import { reportUncaughtErrors } from '@/services/uncaught-errors';

type RouteContext = Parameters<typeof ExpoRoot>[0]['context'];

/** Starts the app with the services and routes that an entry point hands in. */
export function registerHoopoeApp(services: AppServices, routeContext: RouteContext): void {
  // The website's sign-in popup only passes its result to the opener, which then closes it.
  if (maybeCompleteAuthSession().type === 'success') return;

  void SplashScreen.preventAutoHideAsync();
  startConnectivityMonitor(services.apiUrl);
  if (services.crashReporter) reportUncaughtErrors(services.crashReporter);
  registerRootComponent(function HoopoeApp(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
