import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

function formatColumn(column: PgColumn): string {
  const name = `"${column.keyAsName ? toSnakeCase(column.name) : column.name}"`;
  // As a JSON number, a `numeric` would be parsed as a float.
  return column.columnType === 'PgNumeric' ? `${name}::text` : name;
}

/**
 * Returns a function that gives a field for `select`: the row of `table` that matches `condition`, or null. At most one
 * row may match. One statement can so read several tables, and Drizzle does not rebuild their column lists for each query.
 */
export function createRowSubquery<Table extends PgTable>(table: Table) {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const columnList = sql.raw(columns.map(([, column]) => formatColumn(column)).join(', '));

  const decodeRow = (values: unknown[]): Table['$inferSelect'] =>
    Object.fromEntries(
      columns.map(([key, column], index) => [
        key,
        values[index] === null ? null : column.mapFromDriverValue(values[index]),
      ]),
    );

  return (condition: SQL | undefined): SQL<Table['$inferSelect'] | null> =>
    sql`(SELECT json_build_array(${columnList}) FROM ${table} WHERE ${condition})`.mapWith(decodeRow);
}
