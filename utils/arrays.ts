/** `Object.keys` for a record whose keys are all known. */
export function getKeys<Key extends string>(record: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns `items` with `item` at `toIndex`. */
export function moveItem<Item>(items: readonly Item[], item: Item, toIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)];
}
