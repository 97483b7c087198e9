import express from 'express';

import { createAsteriskCarrier } from '@/carriers/asterisk/asterisk-carrier';
import type { AsteriskSettings } from '@/carriers/asterisk/asterisk-settings';
import { startLoopbackServer } from '@/test/support/loopback-server';

import {
  type CallStep,
  INBOUND_ID,
  MANAGER_RESPONSES,
  formatInboundAnswerRecord,
  formatSession,
  formatSessionEntry,
  getRecordedSteps,
} from './asterisk-recordings';

const PASSWORD = 'p'.repeat(32);
const CALLBACK_SECRET = 's'.repeat(32);
const SESSION_COOKIE = 'mansession_id="2b7f01c4"';

interface Call {
  attemptId: string;
  variables: Record<string, string>;
  steps: CallStep[];
  /** -1 until the document is downloaded. */
  stepIndex: number;
}

interface GatewayState {
  /** By stored recording name. */
  files: Map<string, Buffer>;
  channelIds: Set<string>;
  calls: Call[];
}

function createAriRouter({ files, channelIds, calls }: GatewayState) {
  return express
    .Router()
    .use(express.json(), (request, response, next) => {
      if (request.get('Authorization') === `Basic ${btoa(`hoopoe:${PASSWORD}`)}`) next();
      else response.sendStatus(401);
    })
    .post('/channels/:id', ({ params: { id }, body: { variables } }, response) => {
      if (channelIds.has(id)) return void response.sendStatus(409);
      const steps = getRecordedSteps(variables.TO_NUMBER, variables.TELEFAX_MODE === '1');
      channelIds.add(id);
      calls.push({ attemptId: id, variables, steps, stepIndex: -1 });
      response.json({ id });
    })
    .get('/channels/:id', ({ params }, response) => {
      response.sendStatus(channelIds.has(params.id) ? 200 : 404);
    })
    .get('/recordings/stored', (_request, response) => {
      response.json([...files.keys()].map((name) => ({ name, format: 'sln' })));
    })
    .get('/recordings/stored/:name', ({ params }, response) => {
      response.sendStatus(files.has(params.name) ? 200 : 404);
    })
    .get('/recordings/stored/:name/file', ({ params }, response) => {
      response.status(files.has(params.name) ? 200 : 404).send(files.get(params.name));
    })
    .delete('/recordings/stored/:name', ({ params }, response) => {
      response.sendStatus(files.delete(params.name) ? 204 : 404);
    });
}

function getManagerResponse({ calls }: GatewayState, { body, headers }: express.Request) {
  if (body.action === 'Login') {
    return body.secret === PASSWORD ? MANAGER_RESPONSES.login : MANAGER_RESPONSES.loginFailure;
  }
  if (headers.cookie !== SESSION_COOKIE) return MANAGER_RESPONSES.permissionDenied;
  if (body.action === 'Logoff') return MANAGER_RESPONSES.logoff;
  if (body.action === 'FAXSession') {
    const { attemptId, steps, stepIndex } = calls[body.sessionNumber];
    return formatSession(body.sessionNumber, attemptId, steps[stepIndex]);
  }
  const entries = calls.map(({ attemptId, steps, stepIndex }, sessionNumber) =>
    steps[stepIndex]?.session ? formatSessionEntry(sessionNumber, attemptId) : '',
  );
  return MANAGER_RESPONSES.sessionListStart + entries.join('');
}

export type AsteriskDouble = Awaited<ReturnType<typeof startAsteriskDouble>>;

/** Replays asterisk-recordings.ts over HTTP. It posts callbacks only when given `callbackUrl`. */
export async function startAsteriskDouble(callbackUrl?: string) {
  const state: GatewayState = { files: new Map(), channelIds: new Set(), calls: [] };
  const { files, channelIds, calls } = state;
  const dialedAttemptIds = new Set<string>();
  const hooks = { beforeRequest: async (_path: string) => {} };

  const server = await startLoopbackServer(
    express()
      .use((request, _response, next) => void hooks.beforeRequest(request.path).then(next))
      .use('/ari', createAriRouter(state))
      .post('/rawman', express.urlencoded(), (request, response) => {
        response.set('Set-Cookie', `${SESSION_COOKIE}; Version=1; Max-Age=10`);
        response.send(getManagerResponse(state, request));
      }),
  );

  function appendRecord(name: string, record: string) {
    files.set(name, Buffer.from(`${files.get(name) ?? ''}${record}\n`));
  }

  /** Returns false when the dialplan would hang up without dialling. */
  async function prepareCall({ attemptId, variables }: Call) {
    if (dialedAttemptIds.has(attemptId)) return false;
    const document = Buffer.from(await (await fetch(variables.DOCUMENT_URL)).arrayBuffer());
    files.set(`outbound-documents/${attemptId}`, document);
    if (String(document.length) !== variables.DOCUMENT_BYTE_COUNT) return false;
    dialedAttemptIds.add(attemptId);
    return true;
  }

  async function endCall(call: Call) {
    calls.splice(calls.indexOf(call), 1);
    channelIds.delete(call.attemptId);
    const body = `kind=outbound&attemptId=${call.attemptId}&secret=${CALLBACK_SECRET}`;
    if (callbackUrl) await fetch(callbackUrl, { method: 'POST', body });
  }

  async function advanceCall(call: Call) {
    if (call.stepIndex === -1 && !(await prepareCall(call))) return endCall(call);
    call.stepIndex += 1;
    const { record, inboundRecord } = call.steps[call.stepIndex];
    if (record) appendRecord(`outbound-journals/${call.attemptId}`, record);
    if (inboundRecord) {
      const { TO_NUMBER, FROM_NUMBER } = call.variables;
      const journalName = `inbound-journals/${INBOUND_ID}`;
      appendRecord(journalName, formatInboundAnswerRecord(TO_NUMBER, FROM_NUMBER));
      appendRecord(journalName, inboundRecord);
      const document = files.get(`outbound-documents/${call.attemptId}`)!;
      files.set(`inbound-documents/${INBOUND_ID}`, document);
    }
    if (call.stepIndex === call.steps.length - 1) await endCall(call);
  }

  const settings: AsteriskSettings = {
    origin: server.origin,
    password: PASSWORD,
    callbackSecret: CALLBACK_SECRET,
    lineCount: 4,
    numberPool: [{ first: 982144000001, last: 982144000099 }],
  };

  return {
    settings,
    carrier: createAsteriskCarrier(settings),
    files,
    channelIds,
    hooks,
    appendRecord,
    /** Moves each call to its next recorded step. */
    async advanceCalls() {
      await Promise.all([...calls].map(advanceCall));
    },
    close: server.close,
  };
}
