import compression from 'compression';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Language } from '../i18n/languages.js';
import { getRequestLanguage } from './getRequestLanguage.js';
import { parseInput } from './parseInput.js';
import type { RequestClass } from './userRequestQueue.js';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;
// A phone always revalidates, so that a refresh never comes from its own HTTP cache.
const SHARED_CACHE_CONTROL = 'public, max-age=0, s-maxage=5';

export const compressResponse = compression();

/** `optional` serves guests too, but refuses a token that is present and invalid. */
type Access = 'public' | 'optional' | 'user';

type AuthenticatedUser = Awaited<ReturnType<Dependencies['authenticateRequest']>>;

interface UserByAccess {
  public: null;
  optional: AuthenticatedUser | null;
  user: AuthenticatedUser;
}

/** Returned by a handler that sends its own bytes, such as a cached payload or a page. They are sent as they are. */
export type ResponseWriter = (response: Response) => void;

export interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/v1/coins/{coinId}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  /** The response is the same for everyone, so a reverse proxy may serve it for a few seconds. */
  isCacheable?: boolean;
  /** Selects the per-user limits. The default is `read` for GET and `write` for every other method. */
  requestClass?: Exclude<RequestClass, 'authentication'>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  maxBodyBytes?: number;
  /** Without it the route answers 204. */
  response?: z.ZodType;
  responseContentType?: string;
}

export interface Route extends RouteDescription {
  createHandler(dependencies: Dependencies): RequestHandler;
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
> extends RouteDescription {
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Result;
  handle: (
    input: {
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      user: UserByAccess[RouteAccess];
      language: Language;
      request: Request;
    },
    dependencies: Dependencies,
  ) => HandlerResult<NoInfer<Result>> | Promise<HandlerResult<NoInfer<Result>>>;
}

type HandlerResult<Result extends z.ZodType> = z.input<Result> | ResponseWriter;

function resolveUser(request: Request, { userRequestQueue, authenticateRequest }: Dependencies) {
  return userRequestQueue.runRequest(request.headers.authorization ?? '', 'authentication', () =>
    authenticateRequest(request),
  );
}

const userResolvers: {
  [Key in Access]: (request: Request, dependencies: Dependencies) => Promise<UserByAccess[Key]>;
} = {
  public: () => Promise.resolve(null),
  optional: async (request, dependencies) =>
    request.headers.authorization ? resolveUser(request, dependencies) : null,
  user: resolveUser,
};

// A part without a schema is not passed on; its type parameter then defaults to an empty value.
function parsePart<Schema extends z.ZodType>(schema: Schema | undefined, input: unknown, partName: string) {
  return (schema && parseInput(schema, input, partName)) as z.output<Schema>;
}

function runMiddleware(middleware: RequestHandler, request: Request, response: Response): Promise<void> {
  return new Promise(
    (resolve, reject) =>
      void middleware(request, response, (error?: unknown) =>
        error instanceof Error ? reject(error) : resolve(),
      ),
  );
}

/** One definition gives a route its validation, its handler's types and its entry in openapi.json. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  const { handle, ...description } = definition;
  const requestClass = definition.requestClass ?? (definition.method === 'get' ? 'read' : 'write');
  const parseJson = express.json({ limit: definition.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES });

  const createHandler =
    (dependencies: Dependencies): RequestHandler =>
    async (request, response) => {
      // Authenticate first, so that a guest cannot make the server read a large body.
      const user = await userResolvers[definition.access](request, dependencies);
      if (user && (requestClass === 'write' || requestClass === 'expensiveRead'))
        await dependencies.rateLimiter.consume(requestClass, user.id);
      if (definition.body) await runMiddleware(parseJson, request, response);

      const runHandler = () =>
        handle(
          {
            params: parsePart(definition.params, request.params, 'path'),
            query: parsePart(definition.query, request.query, 'query'),
            body: parsePart(definition.body, request.body ?? {}, 'body'),
            user,
            language: getRequestLanguage(request),
            request,
          },
          dependencies,
        );
      const result = await (user
        ? dependencies.userRequestQueue.runRequest(user.id, requestClass, runHandler)
        : runHandler());

      response.setHeader('Cache-Control', definition.isCacheable ? SHARED_CACHE_CONTROL : 'no-store');
      if (isResponseWriter(result)) return result(response);
      if (!definition.response) return void response.status(204).end();
      await runMiddleware(compressResponse, request, response);
      // Parsing strips every field that the schema does not list.
      response.json(definition.response.parse(result));
    };

  return { ...description, createHandler };
}

function isResponseWriter(result: unknown): result is ResponseWriter {
  return typeof result === 'function';
}
