import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Language } from '../i18n/languages.js';
import { ApiError } from './ApiError.js';
import { compressResponse, defineRoute, type Route, type RouteDescription } from './defineRoute.js';
import type { RateLimitName } from './rateLimits.js';

export interface UploadInput {
  user: { id: string; timeZone: string };
  language: Language;
  bodyBytes: Uint8Array;
}

interface UploadRouteDefinition extends Pick<RouteDescription, 'path' | 'operationId' | 'summary'> {
  /** Consumed per user before the body is read. */
  rateLimit: RateLimitName;
  maxBodyBytes: number;
  createTooLargeError: () => Error;
  /** `body` and `response` only describe the route: `handle` validates the request and serializes the response. */
  body: z.ZodType;
  response: z.ZodType;
  /** Resolves to the response's JSON text. */
  handle: (input: UploadInput, dependencies: Dependencies) => Promise<Uint8Array>;
}

/**
 * Copies each chunk into one buffer as it arrives; `express.raw` would hold the chunks and their concatenation.
 * Undefined when the body exceeds `capacityBytes`.
 */
async function readBodyBytes(request: Request, capacityBytes: number): Promise<Uint8Array | undefined> {
  const bytes = new Uint8Array(capacityBytes);
  let length = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (length + chunk.length > capacityBytes) return undefined;
      bytes.set(chunk, length);
      length += chunk.length;
    }
  } catch {
    throw new ApiError(400, 'malformed_request');
  }
  return bytes.subarray(0, length);
}

/** A POST route whose JSON body is too large to parse on the event loop. It is read only once `uploadQueue` admits it. */
export function defineUploadRoute(definition: UploadRouteDefinition): Route {
  const { rateLimit, maxBodyBytes, createTooLargeError, body, response, handle, ...description } = definition;
  const route = defineRoute({
    ...description,
    method: 'post',
    access: 'user',
    requestClass: 'upload',
    async handle({ user, language, request }, dependencies) {
      await dependencies.rateLimiter.consume(rateLimit, user.id);
      const declaredBytes = Number(request.headers['content-length'] ?? maxBodyBytes);
      if (declaredBytes > maxBodyBytes) throw createTooLargeError();
      const json = await dependencies.uploadQueue.runUpload(declaredBytes, async () => {
        const bodyBytes = await readBodyBytes(request, declaredBytes);
        if (!bodyBytes) throw createTooLargeError();
        return handle({ user, language, bodyBytes }, dependencies);
      });
      return (writer: Response) =>
        void compressResponse(request, writer, () => writer.type('json').end(json));
    },
  });
  return { ...route, body, response, maxBodyBytes };
}
