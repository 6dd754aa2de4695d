import { isDeepStrictEqual } from 'node:util';

/** For a query that returns exactly one row by construction, such as an INSERT with RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

/** The columns in which `row` differs from `stored`, or undefined if there is none. Building an UPDATE takes time per column. */
export function pickChangedColumns<Row extends object>(stored: Row, row: Row): Partial<Row> | undefined {
  const changes = Object.entries(row).filter(
    ([name, value]) => !isDeepStrictEqual(value, stored[name as keyof Row]),
  );
  return changes.length > 0 ? (Object.fromEntries(changes) as Partial<Row>) : undefined;
}
