import { join } from 'node:path';

import { createFunctions } from '@/functions/src/create-functions';
import { createRenderer } from '@/functions/src/rendering/renderer';

import { createDevContext } from './dev-context';

export const { api, carrier, wakeUp, sweep } = createFunctions(() =>
  createDevContext(createRenderer({ workerPath: join(__dirname, 'render-worker.js') })),
);
