import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../openApiDocument.ts';

const outputPath = process.argv[2] ?? new URL('../../openapi.json', import.meta.url);

await writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
