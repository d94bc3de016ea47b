/** Replaces the record that has the same `id`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function removeRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item[] {
  return records.filter((record) => record.id !== id);
}
