import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, SERVICE_NAMES, type ServiceName, getServicePort } from '../addresses';

/** Below the range from which the system assigns ephemeral ports. */
const RANDOM_PORT_RANGE = { min: 20_000, max: 32_000 };

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

async function findBlockedService(basePort: number, host: string): Promise<ServiceName | null> {
  for (const service of SERVICE_NAMES) {
    if (!(await isPortFree(getServicePort(basePort, service), host))) return service;
  }
  return null;
}

export async function assertPortsFree(basePort: number, host: string): Promise<void> {
  const service = await findBlockedService(basePort, host);
  if (!service) return;
  throw new Error(
    `Port ${getServicePort(basePort, service)} (${service}) is in use. Free it, or move all ` +
      `${SERVICE_NAMES.length} ports with: npm run dev -- --port ${basePort + 100}`,
  );
}

export async function findFreeBasePort(): Promise<number> {
  const basePort = randomInt(RANDOM_PORT_RANGE.min, RANDOM_PORT_RANGE.max);
  return (await findBlockedService(basePort, LOOPBACK_HOST)) ? findFreeBasePort() : basePort;
}
