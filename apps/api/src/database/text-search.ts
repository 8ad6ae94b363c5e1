import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// Combining accents and apostrophes, so that "nunez" matches "Núñez" and "o'brien" "O’Brien".
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\u0027\u2019]/g;

/** Strips the ignored characters. The pattern is inlined, because a generated column uses it. */
export function createSearchText(value: SQLWrapper): SQL {
  const pattern = sql.raw(`'${IGNORED_CHARACTER_PATTERN.source}'`);
  return sql`regexp_replace(normalize(${value}, NFD), ${pattern}, '', 'g')`;
}

/** Matches a result of `createSearchText` that contains each word of `query`, in any letter case. */
export function containsWords(searchText: SQLWrapper, query: string): SQL {
  const likePatterns = query
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .split(/[\s,]+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${searchText} ilike all(${sql.param(likePatterns)})`;
}
