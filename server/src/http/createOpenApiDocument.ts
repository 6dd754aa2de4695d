import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { RouteDescription } from './defineRoute.js';
import { errorResponseSchema } from './schemas.js';

const SECURITY_BY_ACCESS: Record<RouteDescription['access'], Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { accessToken: [] }],
  user: [{ accessToken: [] }],
};

function describeOperation(route: RouteDescription): ZodOpenApiOperationObject {
  const successResponse = route.response
    ? {
        200: {
          description: 'Success',
          content: { [route.responseContentType ?? 'application/json']: { schema: route.response } },
        },
      }
    : { 204: { description: 'Success' } };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    // zod-openapi throws on a key whose value is undefined.
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    ...(route.body && {
      requestBody: { required: true, content: { 'application/json': { schema: route.body } } },
    }),
    responses: { ...successResponse, default: { $ref: '#/components/responses/Error' } },
  };
}

export function createOpenApiDocument(routes: RouteDescription[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Paperwick API', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Error: {
          description: 'A refusal or a failure; `message` is in the language of `Accept-Language`',
          content: { 'application/json': { schema: errorResponseSchema } },
        },
      },
    },
  });
}
