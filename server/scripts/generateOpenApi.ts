import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/createOpenApiDocument.js';
import { routes } from '../src/routes.js';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
