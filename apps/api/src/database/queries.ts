import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** For statements that always return a row, such as an insert. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** The `set` clause of an upsert that overwrites `fields` with the inserted values. */
export function createUpsertSet(fields: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
}
