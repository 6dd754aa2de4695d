import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { ResponseWriter } from './defineRoute.js';

const compressWithGzip = promisify(gzip);

/** A JSON response that is serialized and compressed once, and sent many times. */
export interface CachedPayload {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

export async function createCachedPayload(value: object): Promise<CachedPayload> {
  const json = Buffer.from(JSON.stringify(value));
  const gzippedJson = await compressWithGzip(json, { level: constants.Z_BEST_COMPRESSION });
  // Weak, because both encodings share it. Equal content gives the same tag on every instance.
  return { json, gzippedJson, etag: `W/"${createHash('sha1').update(json).digest('base64url')}"` };
}

export function createPayloadWriter({ json, gzippedJson, etag }: CachedPayload): ResponseWriter {
  return (response) => {
    const acceptsGzip = response.req.acceptsEncodings('gzip') === 'gzip';
    response.set({ 'Content-Type': 'application/json; charset=utf-8', ETag: etag, Vary: 'Accept-Encoding' });
    if (acceptsGzip) response.set('Content-Encoding', 'gzip');
    // `send` answers 304 when If-None-Match holds the tag.
    response.send(acceptsGzip ? gzippedJson : json);
  };
}
