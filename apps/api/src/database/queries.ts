import { sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** For statements that always return a row, such as an insert. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

// Combining accents and apostrophes, so that "nunez" matches "Núñez" and "o'brien" "O’Brien".
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’]/g;

/** Matches a value that contains each word of `text`, in any order and letter case. */
export function containsText(column: Column, text: string): SQL {
  const likePatterns = text
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .split(/[\s,]+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`regexp_replace(normalize(${column}, NFD), ${IGNORED_CHARACTER_PATTERN.source}, '', 'g')
    ilike all(${sql.param(likePatterns)})`;
}

/** The `set` clause of an upsert that overwrites `fields` with the inserted values. */
export function createUpsertSet(fields: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
}
