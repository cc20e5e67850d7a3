import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOpenApiText, OPENAPI_PATH } from '../dev/openapi-document.js';
import { createTemporaryDatabase } from './support/temporary-database.js';

describe('generated files', () => {
  it('openapi.json matches the controllers (run "npm run openapi:generate")', async () => {
    expect(await readFile(OPENAPI_PATH, 'utf8')).toBe(await createOpenApiText());
  });

  it('the migrations match the entities (run "npm run migration:generate")', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);

    const { upQueries } = await database.dataSource.driver.createSchemaBuilder().log();

    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });
});
