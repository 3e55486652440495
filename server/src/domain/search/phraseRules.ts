import type { SearchFilters } from './filters.js';

/** Replaces a phrase that has been read, and separates the words that remain. */
export const PHRASE_SEPARATOR = '|';

export interface PhraseRule {
  pattern: RegExp;
  /** Receives the pattern's groups. Undefined leaves the phrase in the text. */
  read: (groups: string[]) => SearchFilters | undefined;
}

/** @param source A regular expression for lowercase text. It matches whole words only. */
export function defineRule(source: string, result: SearchFilters | PhraseRule['read']): PhraseRule {
  return {
    pattern: new RegExp(String.raw`(?<!\w)(?<!\d\.)(?:${source})(?!\w)`, 'g'),
    read: typeof result === 'function' ? result : () => result,
  };
}

/** Lists are joined. Any other value replaces the earlier one. */
function mergeFilters(filters: SearchFilters, addition: SearchFilters): SearchFilters {
  const entries = Object.entries(addition).map(([name, value]: [string, unknown]) => {
    const earlier: unknown = filters[name as keyof SearchFilters];
    const areLists = Array.isArray(earlier) && Array.isArray(value);
    return [name, areLists ? [...new Set<unknown>([earlier, value].flat())] : value] as const;
  });
  return { ...filters, ...Object.fromEntries(entries) };
}

export function applyRules(
  text: string,
  rules: PhraseRule[]
): { filters: SearchFilters; remainingText: string } {
  let filters: SearchFilters = {};
  let remainingText = text;

  for (const { pattern, read } of rules) {
    for (const match of [...remainingText.matchAll(pattern)]) {
      const [phrase, ...groups] = match;
      const addition = read(groups);
      if (!addition) continue;

      filters = mergeFilters(filters, addition);
      // The text keeps its length, so the indexes of the later matches stay valid.
      remainingText =
        remainingText.slice(0, match.index) +
        PHRASE_SEPARATOR.padEnd(phrase.length) +
        remainingText.slice(match.index + phrase.length);
    }
  }
  return { filters, remainingText };
}
