import { runCommand } from '../common/run-command.js';
import { databaseConfigSchema, loadConfig } from '../config/config.js';
import { connectToDatabase, runMigrations } from '../database/data-source.js';

await runCommand(async () => {
  const dataSource = await connectToDatabase(loadConfig(databaseConfigSchema));
  const migrationNames = await runMigrations(dataSource);
  await dataSource.destroy();
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'No migrations are pending.');
});
