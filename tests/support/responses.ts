import type { ListingSummary, Page, SearchPage } from '../../types/api';

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function buildSearchPage(
  items: ListingSummary[],
  nextCursor: string | null = null
): SearchPage {
  return { items, nextCursor, totalCount: items.length, isCountCapped: false };
}

/** A responder that leaves its request pending. */
export function stallResponse() {
  return new Promise<never>(() => undefined);
}
