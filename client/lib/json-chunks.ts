/** Splits `items` in order into chunks of about `maxJsonLength` characters. An oversized item gets its own chunk. */
export function splitByJsonLength<Item>(
  items: Item[],
  maxJsonLength: number,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chunkLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    if (chunkLength + itemLength > maxJsonLength) {
      chunk = [];
      chunkLength = 0;
      chunks.push(chunk);
    }
    chunk.push(item);
    chunkLength += itemLength;
  }
  return chunks;
}
