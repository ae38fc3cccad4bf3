/** Returns each driver's newest offer or notice in `documents`. */
export function listNewestPerDriver<Item extends { driver_id: string; created_at: number }>(documents: Item[]): Item[] {
  const oldestFirst = [...documents].sort((first, second) => first.created_at - second.created_at);
  return [...new Map(oldestFirst.map((document) => [document.driver_id, document])).values()];
}
