import { SystemClock } from '../src/common/clock.js';
import { runCommand } from '../src/common/run-command.js';
import { createHttpApp } from '../src/create-http-app.js';
import { connectToDatabase, runMigrations } from '../src/database/data-source.js';
import { createDatabaseIfAbsent } from './database-admin.js';
import { DevModule } from './dev.module.js';
import { loadDevelopmentConfig } from './development-config.js';
import { extractCode, FakeMailer } from './fake-mailer.js';
import { FakePushSender } from './fake-push-sender.js';
import { SampleSightingsService } from './sample-sightings.service.js';

// Only pages served from this machine may read the sign-in codes at /dev/emails.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

await runCommand(async () => {
  const config = loadDevelopmentConfig();
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const dataSource = await connectToDatabase(config);
  await runMigrations(dataSource);
  const app = await createHttpApp(
    DevModule.register({
      config,
      dataSource,
      mailer: new FakeMailer(({ recipient, text }) =>
        console.log(`Sign-in code for ${recipient}: ${extractCode(text)}`),
      ),
      pushSender: new FakePushSender(),
      clock: new SystemClock(),
    }),
    { cors: { origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'] } },
  );
  await app.get(SampleSightingsService).refreshSamples(config.SAMPLE_SIGHTINGS);
  await app.listen(config.PORT, '127.0.0.1');
  console.log(`API listening on ${await app.getUrl()}`);
});
