const AT_ONCE = 500;

/** Runs a query for each stretch of a list that may be too long for one, and gives all their rows. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  run: (chunk: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let start = 0; start < items.length; start += AT_ONCE)
    rows.push(...(await run(items.slice(start, start + AT_ONCE))));
  return rows;
}
