import type { AttemptResult } from '../models/delivery';

/** What a carrier reports about one attempt. */
export type CallStatus =
  /** The carrier has no record of the attempt, so `send` with the same id is safe. */
  | { state: 'not_found' }
  | { state: 'dialing' }
  /** Telefax mode: answered, and no fax tone yet. */
  | { state: 'awaiting_start' }
  | { state: 'transmitting'; pagesSent: number }
  | { state: 'ended'; result: AttemptResult; pagesSent: number; durationSec: number }
  /** The call is over, but its outcome was never recorded. The fax may have arrived. */
  | { state: 'lost' };

export function isCallInProgress({ state }: CallStatus): boolean {
  return state === 'dialing' || state === 'awaiting_start' || state === 'transmitting';
}
