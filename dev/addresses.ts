/** The `demo-` prefix keeps the emulators from contacting Google. */
export const PROJECT_ID = 'demo-hoopoe';
export const REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8081;

/** Services take consecutive ports, so the app finds the others from its own address. */
export const SERVICE_NAMES = [
  'app',
  'standIns',
  'auth',
  'firestore',
  'functions',
  'tasks',
  'eventarc',
  'hub',
  'logging',
  'firestoreWebsocket',
] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

export function getServicePort(basePort: number, service: ServiceName): number {
  return basePort + SERVICE_NAMES.indexOf(service);
}

export function getServiceUrl(
  basePort: number,
  service: ServiceName,
  host = LOOPBACK_HOST,
): string {
  return `http://${host}:${getServicePort(basePort, service)}`;
}

export function getFunctionUrl(
  basePort: number,
  functionName: string,
  host = LOOPBACK_HOST,
): string {
  return `${getServiceUrl(basePort, 'functions', host)}/${PROJECT_ID}/${REGION}/${functionName}`;
}
