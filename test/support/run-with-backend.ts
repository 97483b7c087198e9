// Usage: tsx test/support/run-with-backend.ts [--website] COMMAND [ARGUMENT...]
// Runs a command against a temporary backend. --website also exports and serves the web app.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startTemporaryBackend } from '@/dev/runner/backend';

import { exportDevWebsite, serveDevWebsite } from './dev-website';

async function runWithBackend(): Promise<number> {
  const needsWebsite = process.argv[2] === '--website';
  const [command, ...commandArguments] = process.argv.slice(needsWebsite ? 3 : 2);
  // Exiting through process.exit runs the hook that stops the emulators.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  const [backend] = await Promise.all([
    startTemporaryBackend(),
    needsWebsite && exportDevWebsite(),
  ]);
  try {
    if (needsWebsite) await serveDevWebsite(backend.basePort);
    const [exitCode] = await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit');
    return exitCode ?? 1;
  } finally {
    await backend.stop();
  }
}

runWithBackend().then(process.exit, (error) => {
  console.error(error.message);
  process.exit(1);
});
