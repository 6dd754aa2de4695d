import { readMovements, type ReadOptions } from '../../src/features/portfolio/csv/readMovements.js';

export const readText = (text: string, options?: ReadOptions) => readMovements(Buffer.from(text), options);

/** Reads files that have `header` and the given rows. */
export const createRowReader =
  (header: string) =>
  (...rows: string[]) =>
    readText([header, ...rows].join('\n'));
