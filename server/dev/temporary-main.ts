// Runs the development entry on a new database, and drops that database on SIGINT or SIGTERM. The app's tests use it.
import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { runCommand } from '../src/common/run-command.js';
import { dropDatabase, replaceDatabaseName } from './database-admin.js';
import { loadDevelopmentConfig } from './development-config.js';

await runCommand(async () => {
  const databaseName = `blahake_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDevelopmentConfig().DATABASE_URL, databaseName);
  const apiProcess = fork(new URL('./main.js', import.meta.url), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => apiProcess.kill('SIGKILL'));

  await once(apiProcess, 'exit');
  await dropDatabase(databaseUrl);
});
