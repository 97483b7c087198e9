import type { AsteriskSettings } from './asterisk-settings';
import { GATEWAY_USERNAME, type GatewayResponse, requestGateway } from './gateway-request';
import { UNNEGOTIATED_RESOLUTION } from './journal';

type ManagerMessage = Record<string, string | undefined>;
type SendAction = (fields: Record<string, string>) => Promise<ManagerMessage[]>;

/** A response holds messages of `Name: value` lines, separated by empty lines. */
function parseMessages({ body }: GatewayResponse): ManagerMessage[] {
  return body
    .toString()
    .split('\r\n\r\n')
    .map((message) =>
      Object.fromEntries([...message.matchAll(/^(\w+): (.*)$/gm)].map((match) => match.slice(1))),
    );
}

/** Logs off at once, because a manager session's cookie has only 32 bits. */
async function runManagerSession<Result>(
  { origin, password }: AsteriskSettings,
  runActions: (sendAction: SendAction) => Promise<Result>,
): Promise<Result> {
  const postAction = (fields: Record<string, string>, headers = {}): Promise<GatewayResponse> =>
    requestGateway(new URL('/rawman', origin), {
      method: 'POST',
      headers,
      body: new URLSearchParams(fields),
    });

  const login = await postAction({ action: 'Login', username: GATEWAY_USERNAME, secret: password });
  if (parseMessages(login)[0].Response !== 'Success') {
    throw new Error(`Asterisk refused the manager login of user ${GATEWAY_USERNAME}`);
  }
  const headers = { Cookie: login.headers.getSetCookie()[0].split(';')[0] };
  try {
    return await runActions(async (fields) => parseMessages(await postAction(fields, headers)));
  } finally {
    await postAction({ action: 'Logoff' }, headers);
  }
}

/** Returns the pages that the far end has confirmed, or null while no fax machine has answered. */
export function readPagesSent(
  settings: AsteriskSettings,
  attemptId: string,
): Promise<number | null> {
  return runManagerSession(settings, async (sendAction) => {
    const entries = await sendAction({ action: 'FAXSessions' });
    // FAXSession dereferences a null pointer in a session that has not started yet.
    const sessionNumber = entries.find(
      ({ Files, State }) =>
        State === 'Active' && Files?.endsWith(`/outbound-documents/${attemptId}.sln`),
    )?.SessionNumber;
    if (sessionNumber === undefined) return null;

    const messages = await sendAction({ action: 'FAXSession', sessionNumber });
    const session = messages.find(({ Event }) => Event === 'FAXSession');
    if (!session || session.ImageResolution === UNNEGOTIATED_RESOLUTION) return null;
    return Number(session.PagesTransmitted);
  });
}
