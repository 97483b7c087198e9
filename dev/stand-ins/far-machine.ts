import express, { Router } from 'express';
import sharp from 'sharp';
import * as z from 'zod';

import { SECOND_MS } from '@/domain/limits';
import { parseRecipients } from '@/domain/recipients';
import type { FakeCarrier } from '@/test/carrier/fake-carrier';
import { isPoolNumber } from '@/test/carrier/fake-numbers';

import type { AdjustableClock } from '../server/adjustable-clock';
import { type CallSummary, renderFarMachinePage } from './far-machine-page';
import { createSampleFormTiff } from './sample-form';

const inboundFaxSchema = z.object({
  toNumber: z.string().transform((text) => parseRecipients(text, 'IR').numbers.at(0) ?? text),
  callerId: z.string(),
  pageCount: z.coerce.number().int().min(1).max(99).default(2),
  isComplete: z.stringbool().default(true),
  /** Base64. Replaces the sample form. */
  tiff: z.string().optional(),
});

/** The page that plays the other end of the line. Browser tests use the same endpoints. */
export function createFarMachineRouter(carrier: FakeCarrier, clock: AdjustableClock): Router {
  const router = Router().use(express.urlencoded({ limit: '10mb' }));

  function listCalls(): CallSummary[] {
    return carrier.calls.map((call) => ({
      ...call,
      tiff: undefined,
      status: carrier.getCallStatus(call),
    }));
  }

  function getCallTiff(attemptId: string): Buffer {
    const call = carrier.calls.find((candidate) => candidate.attemptId === attemptId);
    if (!call) throw new Error(`No call has attemptId ${attemptId}`);
    return call.tiff;
  }

  router.get('/', ({ query }, response) => {
    const dialledNumber = z.string().optional().parse(query.dialled);
    response.send(renderFarMachinePage(listCalls(), clock.now(), dialledNumber));
  });
  router.get('/calls', (_request, response) => response.json(listCalls()));
  router.get('/calls/:attemptId/pages/:pageIndex', async ({ params }, response) => {
    const page = sharp(getCallTiff(params.attemptId), { page: Number(params.pageIndex) });
    response.type('png').send(await page.toColourspace('b-w').png().toBuffer());
  });

  router.get('/clock', (_request, response) => response.json(clock.now()));
  router.post('/clock', (request, response) => {
    clock.advanceBy(z.coerce.number().positive().parse(request.body.seconds) * SECOND_MS);
    response.redirect(303, '/');
  });

  router.post('/inbound', async (request, response) => {
    const { pageCount, tiff, ...call } = inboundFaxSchema.parse(request.body);
    if (!isPoolNumber(call.toNumber)) {
      response.status(400).send(renderFarMachinePage(listCalls(), clock.now(), call.toNumber));
      return;
    }
    carrier.pushInboundFax({
      ...call,
      tiff: tiff ? Buffer.from(tiff, 'base64') : await createSampleFormTiff(pageCount),
    });
    response.redirect(303, `/?dialled=${encodeURIComponent(call.toNumber)}`);
  });

  return router;
}
