/** Splits `items` between each two neighbors for which `isBoundary` holds. No group is empty. */
export function splitBetween<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  const itemCount = items.length;
  let start = 0;
  for (let end = 1; end <= itemCount; end++) {
    if (end === itemCount || isBoundary(items[end - 1]!, items[end]!)) {
      groups.push(items.slice(start, end));
      start = end;
    }
  }
  return groups;
}
