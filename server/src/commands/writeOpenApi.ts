import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../routes/framework/buildOpenApiDocument.js';
import { routes } from '../routes/index.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

await writeFile(OUTPUT_URL, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
