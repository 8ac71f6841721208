export function* splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += chunkSize) yield items.slice(start, start + chunkSize);
}

export const listIds = <Id>(records: readonly { id: Id }[]): Id[] => records.map((record) => record.id);
