import { createHash } from 'node:crypto';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns `count` different items, in the order of `items`. */
  pickItems<Item>(items: readonly Item[], count: number): Item[];
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('Expected items to have at least 1 element');
  return item;
}

/** The same `name` gives the same version 4 UUID on every run. */
export function createStableId(name: string): string {
  const hash = createHash('sha256').update(name).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** A Lehmer generator. The same `initialState` gives the same sequence on every run. */
export function createRandom(initialState: number): Random {
  let state = initialState;

  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return {
    getInteger,
    pickItem: (items) => getCyclicItem(items, getInteger(0, items.length - 1)),
    pickItems(items, count) {
      const remainingItems = [...items];
      while (remainingItems.length > count) {
        remainingItems.splice(getInteger(0, remainingItems.length - 1), 1);
      }
      return remainingItems;
    },
  };
}
