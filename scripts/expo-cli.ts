import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './root-directory';

export function spawnExpoCli(cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
}

export async function runExpoCli(cliArguments: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpoCli(cliArguments), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
