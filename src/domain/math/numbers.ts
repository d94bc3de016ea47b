export type Limits = { min: number; max: number };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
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
