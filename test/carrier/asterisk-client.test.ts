import { createAsteriskCarrier } from '@/carriers/asterisk/asterisk-carrier';
import { requestGateway } from '@/carriers/asterisk/gateway-request';

import { type AsteriskDouble, startAsteriskDouble } from './asterisk-double';
import {
  INBOUND_CHANNEL_ID,
  INBOUND_ID,
  formatInboundAnswerRecord,
  getRecordedSteps,
} from './asterisk-recordings';
import { createContractTiff } from './contract-document';

const ATTEMPT_ID = 'attempt_1';
const OUTBOUND_JOURNAL = `outbound-journals/${ATTEMPT_ID}`;
const INBOUND_JOURNAL = `inbound-journals/${INBOUND_ID}`;
const INBOUND_DOCUMENT = `inbound-documents/${INBOUND_ID}`;

function getRecords(toNumber: string, isTelefax = false) {
  return getRecordedSteps(toNumber, isTelefax).flatMap(({ record }) => record ?? []);
}
const [DIALING_RECORD, ANSWERED_RECORD, SUCCESS_RECORD] = getRecords('+982155550100');

let gateway: AsteriskDouble;

beforeEach(async () => {
  gateway = await startAsteriskDouble();
});
afterEach(() => gateway.close());

function appendOutboundRecords(records: string[]) {
  for (const record of records) gateway.appendRecord(OUTBOUND_JOURNAL, record);
}

function appendDuringChannelRequest(record: string) {
  gateway.hooks.beforeRequest = async (path) => {
    if (path.startsWith('/ari/channels/')) appendOutboundRecords([record]);
  };
}

describe('an outgoing call', () => {
  test.each([
    ['an unallocated number', 'line_error', getRecords('+982155550110')],
    ['a person who hangs up', 'no_fax_tone', getRecords('+982155550111')],
    ['a person who hangs up during the prompt', 'no_fax_tone', getRecords('+982155550111', true)],
  ])('to %s ends as %s', async (_farEnd, result, records) => {
    appendOutboundRecords(records);
    expect(await gateway.carrier.getStatus(ATTEMPT_ID)).toMatchObject({ result });
  });

  test('is lost when its journal is unfinished and its channel is gone', async () => {
    appendOutboundRecords([DIALING_RECORD, ANSWERED_RECORD]);
    expect(await gateway.carrier.getStatus(ATTEMPT_ID)).toEqual({ state: 'lost' });
  });

  test('is not lost when it ends between two requests', async () => {
    appendOutboundRecords([DIALING_RECORD, ANSWERED_RECORD]);
    appendDuringChannelRequest(SUCCESS_RECORD);
    expect(await gateway.carrier.getStatus(ATTEMPT_ID)).toMatchObject({ result: 'ok' });
  });

  test('is not lost when it starts between two requests', async () => {
    appendDuringChannelRequest(DIALING_RECORD);
    expect(await gateway.carrier.getStatus(ATTEMPT_ID)).toEqual({ state: 'dialing' });
  });

  test('leaves no stored file after its release', async () => {
    appendOutboundRecords([DIALING_RECORD, ANSWERED_RECORD, SUCCESS_RECORD]);
    gateway.files.set(`outbound-documents/${ATTEMPT_ID}`, Buffer.from('II*'));
    await gateway.carrier.releaseCall(ATTEMPT_ID);
    expect(gateway.files.size).toBe(0);
  });
});

describe('an incoming call', () => {
  const CALLER_ID = '021&toDigits=555,x';

  beforeEach(async () => {
    gateway.appendRecord(INBOUND_JOURNAL, formatInboundAnswerRecord('+982144000001', CALLER_ID));
    gateway.files.set(INBOUND_DOCUMENT, await createContractTiff());
  });

  test('is not listed while it is in progress', async () => {
    gateway.channelIds.add(INBOUND_CHANNEL_ID);
    expect(await gateway.carrier.listInbound()).toEqual([]);
    expect(gateway.files.size).toBe(2);
  });

  test('is listed as incomplete when the gateway stopped after a whole page', async () => {
    expect(await gateway.carrier.listInbound()).toMatchObject([{ isComplete: false }]);
  });

  test('cannot change its destination through its caller ID', async () => {
    expect(await gateway.carrier.listInbound()).toMatchObject([
      { toNumber: '+982144000001', callerId: CALLER_ID },
    ]);
  });

  test("is listed although another call's journal lacks its first record", async () => {
    gateway.appendRecord('inbound-journals/damaged', SUCCESS_RECORD);
    expect(await gateway.carrier.listInbound()).toMatchObject([{ inboundId: INBOUND_ID }]);
  });

  test('with a damaged journal is named in the error once no other call is listed', async () => {
    gateway.appendRecord('inbound-journals/damaged', SUCCESS_RECORD);
    await gateway.carrier.acknowledgeInbound(INBOUND_ID);
    await expect(gateway.carrier.listInbound()).rejects.toThrow('inboundId damaged');
  });

  test('is deleted when it stopped inside its first page', async () => {
    const headerWithoutDirectory = Buffer.from('49492a0000000000', 'hex');
    gateway.files.set(INBOUND_DOCUMENT, Buffer.concat([headerWithoutDirectory, Buffer.alloc(99)]));
    expect(await gateway.carrier.listInbound()).toEqual([]);
    expect(gateway.files.size).toBe(0);
  });

  test('is deleted after an interrupted acknowledgement', async () => {
    gateway.appendRecord(INBOUND_JOURNAL, SUCCESS_RECORD);
    gateway.files.delete(INBOUND_DOCUMENT);
    expect(await gateway.carrier.listInbound()).toEqual([]);
    expect(gateway.files.size).toBe(0);
  });
});

describe('a callback', () => {
  const readCallback = (fields: string, secret = gateway.settings.callbackSecret) =>
    gateway.carrier.readCallback({
      path: '/asterisk',
      headers: {},
      body: `${fields}&secret=${secret}`,
    });

  test('announces an incoming fax', () => {
    expect(readCallback('kind=inbound')).toEqual({ kind: 'inbound' });
  });

  test('is refused with a wrong secret', () => {
    expect(readCallback('kind=inbound', 'x'.repeat(32))).toBeNull();
  });

  test('is refused with a malformed attemptId', () => {
    expect(readCallback('kind=outbound&attemptId=../x')).toBeNull();
  });
});

describe('a request', () => {
  test('rejects on a wrong password, and does not report not_found', async () => {
    const carrier = createAsteriskCarrier({ ...gateway.settings, password: 'wrong' });
    await expect(carrier.getStatus(ATTEMPT_ID)).rejects.toThrow('status 401');
  });

  test('rejects when the gateway is down', async () => {
    gateway.close();
    await expect(gateway.carrier.getStatus(ATTEMPT_ID)).rejects.toThrow('ECONNREFUSED');
  });

  test('rejects after its timeout', async () => {
    gateway.hooks.beforeRequest = () => new Promise(() => {});
    const url = new URL('/ari/channels', gateway.settings.origin);
    await expect(requestGateway(url, { timeoutMs: 20 })).rejects.toThrow('timeout');
  });
});
