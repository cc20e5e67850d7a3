import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ApiServer {
  url: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real API's development entry on a free port and a new database. `server/` must be built with `build:dev`. */
export async function startApiServer(environment: Record<string, string> = {}): Promise<ApiServer> {
  const serverProcess = spawn(process.execPath, ['dist/development/dev/temporary-main.js'], {
    cwd: path.resolve('server'),
    env: { ...process.env, PORT: '0', SAMPLE_SIGHTINGS: 'false', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(serverProcess, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const listeningUrl = /^API listening on (\S+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    void exitEvent.then(([exitCode]) => reject(new Error(`The API exited with code ${exitCode} before it listened.`)));
  });

  return {
    url,
    async stop() {
      serverProcess.kill('SIGTERM');
      await exitEvent;
    },
  };
}
