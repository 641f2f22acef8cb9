/** Runs a query for each stretch of a list that may be too long for one, and gives all their rows. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  run: (chunk: Item[]) => Promise<Row[]>,
  size = 500,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let start = 0; start < items.length; start += size)
    rows.push(...(await run(items.slice(start, start + size))));
  return rows;
}
