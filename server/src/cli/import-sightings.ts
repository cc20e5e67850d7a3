import { NestFactory } from '@nestjs/core';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { SystemClock } from '../common/clock.js';
import { runCommand } from '../common/run-command.js';
import { importConfigSchema, loadConfig } from '../config/config.js';
import { assertMigrationsApplied, connectToDatabase } from '../database/data-source.js';
import { PurgeService } from '../maintenance/purge.service.js';
import { createPushSender } from '../push/gateway-push-sender.js';
import { ImportModule } from '../sightings/import/import.module.js';
import { type ImportReport, ImportService } from '../sightings/import/import.service.js';

function getInputPath(): string {
  const [fileName, ...otherArguments] = process.argv.slice(2);
  if (!fileName || otherArguments.length > 0) throw new Error('Usage: npm run sightings:import -- <occurrence.txt>');
  // npm runs scripts in the package directory and records the caller's directory in INIT_CWD.
  return resolve(process.env.INIT_CWD ?? '', fileName);
}

function printReport({ acceptedCount, changedCount, alertCount, skipped }: ImportReport): void {
  console.log(`Accepted: ${acceptedCount}\nNew or changed: ${changedCount}\nAlerts: ${alertCount}`);
  for (const [reason, { count, firstLineNumber }] of Object.entries(skipped)) {
    console.log(`Skipped, ${reason}: ${count} (first on line ${firstLineNumber})`);
  }
}

await runCommand(async () => {
  const inputPath = getInputPath();
  const config = loadConfig(importConfigSchema);
  const dataSource = await connectToDatabase(config);
  await assertMigrationsApplied(dataSource);
  const app = await NestFactory.createApplicationContext(
    ImportModule.register({ dataSource, pushSender: createPushSender(config), clock: new SystemClock() }),
    { logger: ['fatal', 'error', 'warn'] },
  );
  printReport(await app.get(ImportService).importOccurrences(() => createReadStream(inputPath)));
  await app.get(PurgeService).purgeExpiredRows();
  await app.close();
  await dataSource.destroy();
});
