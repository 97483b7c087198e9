import { DEFAULT_BASE_PORT, getFunctionUrl, getServiceUrl } from '@/dev/addresses';

/** `npm run test:browser` sets HOOPOE_BASE_PORT. Without it, tests use a running `npm run dev`. */
const basePort = Number(process.env.HOOPOE_BASE_PORT ?? DEFAULT_BASE_PORT);

export const APP_URL = getServiceUrl(basePort, 'app');
export const API_URL = getFunctionUrl(basePort, 'api');
export const STAND_INS_URL = getServiceUrl(basePort, 'standIns');
export const AUTH_EMULATOR_URL = getServiceUrl(basePort, 'auth');
