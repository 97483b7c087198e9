import { serialize } from 'node:v8';

import express, { Router } from 'express';

/** Exposes methods of `target` to the emulator's processes. V8 serialization carries bytes too. */
export function createRpcRouter<Target extends object>(
  target: Target,
  methodNames: (keyof Target & string)[],
): Router {
  const router = Router().use(express.json());
  for (const methodName of methodNames) {
    router.post(`/${methodName}`, async (request, response) => {
      const method = target[methodName] as (...args: unknown[]) => Promise<unknown>;
      response.end(serialize(await method.apply(target, request.body)));
    });
  }
  return router;
}
