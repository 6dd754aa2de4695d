/** For a query that returns exactly one row by construction, such as an INSERT with RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
