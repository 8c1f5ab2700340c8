/** A sorted copy, smallest key first. ISO instants, dates and times sort rightly as strings. */
export const sortedBy = <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item[] =>
  [...items].sort((first, second) => {
    const [firstKey, secondKey] = [keyOf(first), keyOf(second)];
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });

/** Groups, and the items in them, keep the order in which they came. */
export const groupedBy = <Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const distinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];
