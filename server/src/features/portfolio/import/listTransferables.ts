/** The memory of the byte arrays in `input`. A small one can lie in Node's shared pool, which cannot be transferred. */
export const listTransferables = (input: object) =>
  Object.values(input).flatMap((value: unknown) =>
    value instanceof Uint8Array && value.byteLength > Buffer.poolSize ? [value.buffer as ArrayBuffer] : [],
  );
