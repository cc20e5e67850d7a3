import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolveServerPath } from '../../src/common/server-files.js';

export const DEVELOPMENT_ENTRY = 'dist/development/dev/main.js';
export const PRODUCTION_ENTRY = 'dist/production/main.js';

type Environment = Record<string, string>;

export interface ServerProcess {
  url: string;
  getOutput: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

// An empty variable counts as unset, and it keeps a developer's .env from supplying a value.
const UNSET_VARIABLES = { SMTP_URL: '', MAIL_FROM: '', PUSH_GATEWAY_URL: '', PUSH_GATEWAY_TOKEN: '', HOST: '' };

function spawnEntry(entry: string, environment: Environment, commandArguments: string[] = []) {
  const child = spawn(process.execPath, [resolveServerPath(entry), ...commandArguments], {
    env: { ...UNSET_VARIABLES, PORT: '0', SAMPLE_SIGHTINGS: 'false', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  return { child, closed: once(child, 'close'), getOutput: () => output };
}

/** Runs a compiled entry point until it exits. */
export async function runEntry(entry: string, environment: Environment, commandArguments: string[] = []) {
  const { child, closed, getOutput } = spawnEntry(entry, environment, commandArguments);
  await closed;
  return { exitCode: child.exitCode, output: getOutput().trim() };
}

/** Starts a compiled entry point on a free loopback port and waits until it listens. */
export function startServerProcess(entry: string, environment: Environment): Promise<ServerProcess> {
  const { child, closed, getOutput } = spawnEntry(entry, environment);
  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await closed;
  }
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const url = /API listening on (\S+)\n/.exec(getOutput())?.[1];
      if (url) resolve({ url, getOutput, stop: stopProcess });
    });
    child.on('close', () => reject(new Error(`${entry} exited before it listened: ${getOutput()}`)));
  });
}
