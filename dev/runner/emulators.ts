import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../addresses';
import type { BackendOptions } from './backend';
import { createEmulatorProject } from './emulator-project';

const READY_PATTERN = /All emulators ready/;
const RELOAD_PATTERN = /Loaded functions definitions/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
/** After start-up the CLI logs two lines a request, so only problems and reloads are printed. */
const PROBLEM_PATTERN = /⚠(?!.*version)|Error:|"severity":"(WARNING|ERROR)"/;

function getCliArguments({ dataDirectory, shouldKeepData }: BackendOptions): string[] {
  const exportDirectory = join(dataDirectory, 'emulators');
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    ...(existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
    ...(shouldKeepData ? [`--export-on-exit=${exportDirectory}`] : []),
  ];
}

/** Stopped during a reload, the CLI leaves the process that was listing the functions. */
function terminateProcessGroup(leaderPid: number): void {
  try {
    process.kill(-leaderPid);
  } catch {
    // The group is already empty.
  }
}

/** Resolves, once the emulators are ready, to the function that stops them. */
export async function startEmulators(options: BackendOptions): Promise<() => Promise<void>> {
  const project = await createEmulatorProject(options);
  // The CLI finds a project's emulators through a file in TMPDIR, so two runs must not share it.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hoopoe-'));
  const cli = spawn('firebase', getCliArguments(options), {
    cwd: project.directory,
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      npm_config_offline: 'true',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Outside the terminal's process group, Ctrl-C reaches it once. A second SIGINT skips the export.
    detached: true,
  });
  const interruptCli = (): void => {
    if (!cli.killed) cli.kill('SIGINT');
  };
  process.once('exit', interruptCli);
  const cliExited = once(cli, 'exit');

  async function stopEmulators(): Promise<void> {
    interruptCli();
    await cliExited;
    terminateProcessGroup(Number(cli.pid));
    await project.dispose();
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }

  const startupLines: string[] = [];
  const isReady = await new Promise<boolean>((resolve) => {
    let hasStarted = false;
    for (const stream of [cli.stdout, cli.stderr]) {
      createInterface(stream).on('line', (line) => {
        if (!hasStarted) startupLines.push(line);
        else if (RELOAD_PATTERN.test(line)) console.log('Reloaded the functions.');
        else if (PROBLEM_PATTERN.test(line)) console.warn(line);
        hasStarted ||= READY_PATTERN.test(line);
        if (hasStarted) resolve(true);
      });
    }
    void cliExited.then(() => resolve(false));
  });

  const startupLog = startupLines.join('\n');
  if (!isReady || LOAD_FAILURE_PATTERN.test(startupLog)) {
    await stopEmulators();
    throw new Error(`The Firebase emulators did not start:\n${startupLog}`);
  }
  return stopEmulators;
}
