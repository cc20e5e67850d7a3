import { writeFile } from 'node:fs/promises';
import { createOpenApiText, OPENAPI_PATH } from './openapi-document.js';

await writeFile(OPENAPI_PATH, await createOpenApiText());
