import type { CallStatus, Carrier } from '@/functions/src/carrier/carrier';

import { AriClient } from './ari-client';
import type { AsteriskSettings } from './asterisk-settings';
import { createCallVariables } from './call-variables';
import { parseCallback } from './callback';
import { readPagesSent } from './fax-progress';
import { deleteInboundCall, listInboundCalls } from './inbound-calls';
import {
  type OutboundJournal,
  getAttemptResult,
  getDurationSec,
  parseOutboundJournal,
} from './journal';
import { getPoolNumber } from './number-pool';

function getEndedStatus(journal: OutboundJournal): CallStatus {
  return {
    state: 'ended',
    result: getAttemptResult(journal),
    pagesSent: journal.faxPages,
    durationSec: getDurationSec(journal),
  };
}

/** The client of an Asterisk gateway that runs the configuration in ./gateway. */
export function createAsteriskCarrier(settings: AsteriskSettings): Carrier {
  const ari = new AriClient(settings);

  async function readJournal(attemptId: string): Promise<OutboundJournal | null> {
    return parseOutboundJournal(await ari.readFile('outbound-journals', attemptId));
  }

  async function getAnsweredStatus(attemptId: string, isTelefax: boolean): Promise<CallStatus> {
    const pagesSent = await readPagesSent(settings, attemptId);
    if (pagesSent !== null) return { state: 'transmitting', pagesSent };

    // A fax session that has just finished looks the same as one that has not started.
    const journal = await readJournal(attemptId);
    if (journal?.state === 'ended') return getEndedStatus(journal);
    return { state: isTelefax ? 'awaiting_start' : 'dialing' };
  }

  return {
    lineCount: settings.lineCount,

    async send(call) {
      await ari.originateCall(call.attemptId, createCallVariables(call));
    },

    async getStatus(attemptId) {
      const journal = await readJournal(attemptId);
      if (journal?.state === 'ended') return getEndedStatus(journal);

      if (await ari.hasChannel(attemptId)) {
        const isAnswered = journal?.state === 'answered';
        return isAnswered ? getAnsweredStatus(attemptId, journal.telefax) : { state: 'dialing' };
      }

      // The call may have ended, or started, since the first read.
      const latestJournal = await readJournal(attemptId);
      if (!latestJournal) return { state: 'not_found' };
      if (latestJournal.state === 'ended') return getEndedStatus(latestJournal);
      return { state: journal ? 'lost' : 'dialing' };
    },

    /** The dialplan's marker stays on the gateway, and stops a second dial. */
    async releaseCall(attemptId) {
      await ari.deleteFile('outbound-documents', attemptId);
      await ari.deleteFile('outbound-journals', attemptId);
    },

    readCallback: ({ body }) => parseCallback(body, settings.callbackSecret),

    listInbound: () => listInboundCalls(ari),

    async fetchInbound(inboundId) {
      const tiff = await ari.readFile('inbound-documents', inboundId);
      if (!tiff) throw new Error(`Asterisk has no document for inboundId ${inboundId}`);
      return tiff;
    },

    acknowledgeInbound: (inboundId) => deleteInboundCall(ari, inboundId),

    assignNumber: async (poolIndex) => getPoolNumber(settings.numberPool, poolIndex),
  };
}
