import { expect, it } from 'vitest';
import committedDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../../src/http/createOpenApiDocument.js';
import { routes } from '../../src/routes.js';

it('openapi.json matches the route definitions (run `npm run generate:api` in the app)', () => {
  expect(committedDocument).toEqual(JSON.parse(JSON.stringify(createOpenApiDocument(routes))));
});
