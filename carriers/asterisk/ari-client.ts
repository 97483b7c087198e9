import * as z from 'zod';

import { SECOND_MS } from '@/domain/limits';

import type { AsteriskSettings } from './asterisk-settings';
import {
  GATEWAY_USERNAME,
  type GatewayRequest,
  type GatewayResponse,
  requestGateway,
} from './gateway-request';

/** The directories that extensions.conf writes to, among ARI's stored recordings. */
export type StoreDirectory = `${'inbound' | 'outbound'}-${'documents' | 'journals'}`;

const DOCUMENT_TIMEOUT_MS = 30 * SECOND_MS;

const recordingsSchema = z.array(z.object({ name: z.string() }));

/** A client of the Asterisk REST Interface. */
export class AriClient {
  constructor(private readonly settings: AsteriskSettings) {}

  /** Starts the outbound dialplan. Does nothing while a channel with this id exists. */
  async originateCall(channelId: string, variables: Record<string, string>): Promise<void> {
    await this.request(getChannelPath(channelId), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        endpoint: 'Local/monitor@hoopoe-outbound/n',
        context: 'hoopoe-outbound',
        extension: 'dial',
        formats: 'slin',
        variables,
      }),
      allowedStatus: 409,
    });
  }

  async hasChannel(channelId: string): Promise<boolean> {
    const { isOk } = await this.request(getChannelPath(channelId), { allowedStatus: 404 });
    return isOk;
  }

  /** Returns the ids of the calls that have a file in `directory`. */
  async listFiles(directory: StoreDirectory): Promise<string[]> {
    const { body } = await this.request('recordings/stored', {});
    const prefix = `${directory}/`;
    return recordingsSchema
      .parse(JSON.parse(body.toString()))
      .filter(({ name }) => name.startsWith(prefix))
      .map(({ name }) => name.slice(prefix.length));
  }

  async hasFile(directory: StoreDirectory, callId: string): Promise<boolean> {
    const { isOk } = await this.request(getRecordingPath(directory, callId), {
      allowedStatus: 404,
    });
    return isOk;
  }

  /** Returns null when the file does not exist. */
  async readFile(directory: StoreDirectory, callId: string): Promise<Buffer | null> {
    const { isOk, body } = await this.request(`${getRecordingPath(directory, callId)}/file`, {
      allowedStatus: 404,
      timeoutMs: directory === 'inbound-documents' ? DOCUMENT_TIMEOUT_MS : undefined,
    });
    return isOk ? body : null;
  }

  /** Idempotent. */
  async deleteFile(directory: StoreDirectory, callId: string): Promise<void> {
    await this.request(getRecordingPath(directory, callId), {
      method: 'DELETE',
      allowedStatus: 404,
    });
  }

  private request(path: string, request: GatewayRequest): Promise<GatewayResponse> {
    const credentials = btoa(`${GATEWAY_USERNAME}:${this.settings.password}`);
    return requestGateway(new URL(`/ari/${path}`, this.settings.origin), {
      ...request,
      headers: { ...request.headers, Authorization: `Basic ${credentials}` },
    });
  }
}

function getChannelPath(channelId: string): string {
  return `channels/${encodeURIComponent(channelId)}`;
}

function getRecordingPath(directory: StoreDirectory, callId: string): string {
  return `recordings/stored/${encodeURIComponent(`${directory}/${callId}`)}`;
}
