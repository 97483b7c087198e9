import { accountCallHandlers } from '../accounts/endpoints';
import { archiveCallHandlers, archiveFileRoutes } from '../archive/endpoints';
import { deliveryCallHandlers, deliveryFileRoutes } from '../delivery/endpoints';
import { documentCallHandlers, documentFileRoutes } from '../documents/endpoints';
import type { CallHandlers, FileRoute } from './handler-types';

export const callHandlers: CallHandlers = {
  ...accountCallHandlers,
  ...archiveCallHandlers,
  ...deliveryCallHandlers,
  ...documentCallHandlers,
};

export const fileRoutes: FileRoute[] = [
  ...archiveFileRoutes,
  ...deliveryFileRoutes,
  ...documentFileRoutes,
];
