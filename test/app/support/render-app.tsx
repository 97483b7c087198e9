import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/services-context';
import { useAppearanceStore } from '@/hooks/use-appearance-store';
import { useAuthStore } from '@/hooks/use-auth-store';
import { useDialogStore } from '@/hooks/use-dialog-store';
import { useToastStore } from '@/hooks/use-toast-store';
import type { AppServices } from '@/services/app-services';

import { type FakeApiHandlers, installFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';

// Loaded at import, so that transforming the app with a cold cache counts against no test's timeout.
const requireRoute = getMockContext('./app');
requireRoute.keys().forEach((path) => requireRoute(path));

interface RenderAppOptions {
  api?: FakeApiHandlers;
  services?: AppServices;
}

/** Renders the real routes at `initialUrl` against a fake API. `renderRouter` enables fake timers. */
export function renderApp(
  initialUrl: string,
  { api, services = createFakeServices() }: RenderAppOptions = {},
) {
  useAuthStore.setState(useAuthStore.getInitialState());
  useAppearanceStore.setState(useAppearanceStore.getInitialState());
  useDialogStore.setState(useDialogStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  const requests = installFakeApi(api);
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { services, requests, getPathname: () => result.getPathname() };
}
