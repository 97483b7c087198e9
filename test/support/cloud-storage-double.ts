import { CRC32C } from '@google-cloud/storage';
import express, { type Response } from 'express';

import { startLoopbackServer } from './loopback-server';

/** Cloud Storage's is 1,000. A small one makes every listing paginate. */
const LIST_PAGE_SIZE = 2;

function computeCrc32c(bytes: Buffer) {
  const checksum = new CRC32C();
  checksum.update(bytes);
  return checksum.toString();
}

function sendError(response: Response, code: number, message: string) {
  response.status(code).json({ error: { code, message, errors: [{ message }] } });
}

/** Returns the second part of a multipart/related upload. The first is the object's metadata. */
function parseMediaPart(body: Buffer, contentTypeHeader: string) {
  const boundary = contentTypeHeader.split('boundary=')[1];
  const part = body.toString('latin1').split(`--${boundary}`)[2];
  const [, contentType, content] = /^\r\nContent-Type: (.*?)\r\n\r\n(.*)\r\n$/s.exec(part)!;
  return { contentType, bytes: Buffer.from(content, 'latin1') };
}

/** Serves the insert, get, list and delete methods of Cloud Storage's JSON API for one bucket. */
export async function startCloudStorageDouble(bucketName: string) {
  const objects = new Map<string, { bytes: Buffer; contentType: string; crc32c: string }>();
  /** Each request takes one, and fails with it. */
  const failureStatuses: number[] = [];
  const objectsPath = `/storage/v1/b/${bucketName}/o`;
  const app = express();

  app.use(express.raw({ type: () => true, limit: '32mb' }), (_request, response, next) => {
    const status = failureStatuses.shift();
    if (status) sendError(response, status, `Injected status ${status}`);
    else next();
  });

  app.post(`/upload${objectsPath}`, (request, response) => {
    const name = String(request.query.name);
    const part = parseMediaPart(request.body, request.get('Content-Type')!);
    const crc32c = computeCrc32c(part.bytes);
    objects.set(name, { ...part, crc32c });
    response.json({ name, bucket: bucketName, crc32c });
  });

  app.get(objectsPath, (request, response) => {
    const { prefix = '', pageToken = '' } = request.query as Record<string, string>;
    const names = [...objects.keys()].filter((name) => name.startsWith(prefix) && name > pageToken);
    const page = names.sort().slice(0, LIST_PAGE_SIZE);
    response.json({
      items: page.length > 0 ? page.map((name) => ({ name })) : undefined,
      nextPageToken: names.length > page.length ? page.at(-1) : undefined,
    });
  });

  app.get(`${objectsPath}/:name`, (request, response) => {
    const object = objects.get(request.params.name);
    if (!object) return sendError(response, 404, 'No such object');
    response.set('x-goog-hash', `crc32c=${object.crc32c}`);
    response.set('x-goog-stored-content-encoding', 'identity');
    response.type(object.contentType).send(object.bytes);
  });

  app.delete(`${objectsPath}/:name`, (request, response) => {
    if (objects.delete(request.params.name)) response.status(204).end();
    else sendError(response, 404, 'No such object');
  });

  return { ...(await startLoopbackServer(app)), objects, failureStatuses };
}
