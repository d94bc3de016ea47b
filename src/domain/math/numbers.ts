export type Limits = { min: number; max: number };

export function clampNumber(value: number, min: number, max: number): number {
  if (value > max) return max;
  return value < min ? min : value;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (let index = 0; index < items.length; index += 1) total += getValue(items[index]);
  return total;
}

/** Returns the first item with the highest value; undefined when `items` is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  if (items.length === 0) return undefined;
  return items.reduce((maxItem, item) => (getValue(item) > getValue(maxItem) ? item : maxItem));
}

/** Returns the first item with the lowest value; undefined when `items` is empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return findMaxBy(items, (item) => -getValue(item));
}

/** Returns `first`, `first + step`, … up to and including `last`. */
export function createSequence(first: number, last: number, step = 1): number[] {
  const length = Math.max(0, Math.floor((last - first) / step) + 1);
  return Array.from({ length }, (_, index) => first + index * step);
}
