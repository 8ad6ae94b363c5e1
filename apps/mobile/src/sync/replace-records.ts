/** Appends `replacements` and removes the records that have one of their ids. */
export function replaceRecords<Item extends { id: string }>(
  records: readonly Item[],
  replacements: readonly Item[],
): readonly Item[] {
  if (replacements.length === 0) return records;
  const replacedIds = new Set(replacements.map((record) => record.id));
  return [...records.filter((record) => !replacedIds.has(record.id)), ...replacements];
}
