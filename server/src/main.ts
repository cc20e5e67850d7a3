import { AppModule } from './app.module.js';
import { SystemClock } from './common/clock.js';
import { runCommand } from './common/run-command.js';
import { loadConfig, productionConfigSchema } from './config/config.js';
import { createHttpApp } from './create-http-app.js';
import { assertMigrationsApplied, connectToDatabase } from './database/data-source.js';
import { SmtpMailer } from './mail/smtp-mailer.js';
import { createPushSender } from './push/gateway-push-sender.js';

await runCommand(async () => {
  const config = loadConfig(productionConfigSchema);
  const dataSource = await connectToDatabase(config);
  await assertMigrationsApplied(dataSource);
  const app = await createHttpApp(
    AppModule.register({
      config,
      dataSource,
      mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      pushSender: createPushSender(config),
      clock: new SystemClock(),
    }),
  );
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  console.log(`API listening on ${await app.getUrl()}`);
});
