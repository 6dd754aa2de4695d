import type { z } from 'zod';
import { ApiError, InvalidRequestError } from '../../../http/ApiError.js';
import { parseInput } from '../../../http/parseInput.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../limits.js';

// The longest valid answers have about 30,000 values in 1 MB.
const MAX_OTHER_FIELDS_BYTES = 1.5 * 1024 * 1024;
const MAX_JSON_VALUE_COUNT = 50_000;
const FILE_FIELD_PATTERN = /"fileBase64"\s*:\s*"/;
const CHUNK_BYTES = 64 * 1024;
const MAX_ESCAPE_LENGTH = '\\u002B'.length;

export const createFileTooLargeError = () =>
  new ApiError(413, 'import_file_too_large', { limitMb: MAX_IMPORT_MEGABYTES });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'malformed_request');
  }
}

/** The byte range of the content of the string `fileBase64`. It is empty when the body has no such string. */
function findFileRange(body: Buffer): { start: number; end: number } {
  const match = FILE_FIELD_PATTERN.exec(body.toString('latin1', 0, MAX_OTHER_FIELDS_BYTES));
  const start = match ? match.index + match[0].length : 0;
  return { start, end: match ? Math.max(start, body.indexOf('"', start)) : 0 };
}

/** Overwrites `content`, a JSON string of Base64, with its bytes. Decoding it whole would hold three more copies. */
function decodeInPlace(content: Buffer): Buffer {
  let writtenLength = 0;
  let undecodedText = '';
  for (let start = 0, end = 0; start < content.length; start = end) {
    end = Math.min(start + CHUNK_BYTES, content.length);
    // A chunk must not end inside an escape sequence.
    const escapeIndex =
      end < content.length ? content.subarray(end - MAX_ESCAPE_LENGTH, end).lastIndexOf('\\') : -1;
    if (escapeIndex >= 0) end += escapeIndex - MAX_ESCAPE_LENGTH;
    const text =
      undecodedText + String(parseJson(`"${content.toString('latin1', start, end)}"`)).replace(/\s/g, '');
    const decodedLength = end < content.length ? text.length - (text.length % 4) : text.length;
    writtenLength += content.write(text.slice(0, decodedLength), writtenLength, 'base64');
    undecodedText = text.slice(decodedLength);
  }
  return content.subarray(0, writtenLength);
}

/** Validates a request's JSON, and replaces its `fileBase64` with `fileBytes`, which reuse the memory of `bodyBytes`. */
export function parseRequestBody<Request extends { fileBase64: string }>(
  bodyBytes: Uint8Array,
  schema: z.ZodType<Request>,
) {
  const body = Buffer.from(bodyBytes.buffer, bodyBytes.byteOffset, bodyBytes.byteLength);
  const { start, end } = findFileRange(body);
  if (body.length - (end - start) > MAX_OTHER_FIELDS_BYTES) throw new InvalidRequestError(['answers']);
  const json = body.toString('utf8', 0, start) + body.toString('utf8', end);
  // Every JSON value but the outermost follows one of these characters.
  if (json.split(/[,[{]/, MAX_JSON_VALUE_COUNT).length === MAX_JSON_VALUE_COUNT)
    throw new InvalidRequestError(['answers']);
  const { fileBase64: _emptyText, ...request } = parseInput(schema, parseJson(json || '{}'), 'body');

  const fileBytes = decodeInPlace(body.subarray(start, end));
  if (fileBytes.length > MAX_IMPORT_BYTES) throw createFileTooLargeError();
  return { ...request, fileBytes };
}
