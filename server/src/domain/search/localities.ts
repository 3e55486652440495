import { normalizeSearchText, SUBDIVISION_WORDS } from './searchText.js';

export const DIRECTIONS = ['east', 'west', 'north', 'south'];

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

const QUALIFIER_WORDS = new Set([
  ...SUBDIVISION_WORDS,
  ...DIRECTIONS,
  ...['layout', 'nagar', 'road', 'colony', 'extension'],
]);

const ABBREVIATIONS = new Map([
  ['sec', 'sector'],
  ['ph', 'phase'],
  ['blk', 'block'],
  ['rd', 'road'],
  ['ngr', 'nagar'],
  ['extn', 'extension'],
]);

const DIRECTION_INITIALS = new Map([
  ['e', 'east'],
  ['w', 'west'],
]);

const JOINED_SUFFIX_PATTERN = /\B(nagar|layout)\b/g;

const SUBDIVISION = `(?:${SUBDIVISION_WORDS.join('|')})`;
const SUBDIVISION_PATTERN = new RegExp(
  String.raw`\b(?:${SUBDIVISION}(?:[ -]?\d+[a-z]?|[ -](?:[ivx]+|[a-z]))|(?:\d+(?:st|nd|rd|th)?|[ivx]+) ${SUBDIVISION})\b`,
  'gi'
);

export interface Locality {
  name: string;
  /** The words that are particular to the locality. Only these tolerate typos. */
  words: string[];
  /** `words` without spaces. */
  key: string;
  /** Numbers and common words such as "sector" and "west". One never stands for another. */
  qualifiers: string[];
}

/** True for the "v" of "sector v" and the "c" of "c block", but not for the "r" of "h s r sector 2". */
function isSubdivisionLabel(word: string, index: number, words: string[]): boolean {
  if (word.length > 1 && !ROMAN_NUMERALS.includes(word)) return false;

  const previousWord = words[index - 1] ?? '';
  const [nextWord = '', wordAfterNext = ''] = words.slice(index + 1);
  return (
    SUBDIVISION_WORDS.includes(previousWord) ||
    (SUBDIVISION_WORDS.includes(nextWord) && !/^\d/.test(wordAfterNext))
  );
}

/** Writes "sector v" as "sector 5" and "andheri w" as "andheri west". */
function expandShorthand(word: string, index: number, words: string[]): string {
  if (isSubdivisionLabel(word, index, words)) {
    return ROMAN_NUMERALS.includes(word) ? String(ROMAN_NUMERALS.indexOf(word) + 1) : word;
  }
  const endsName = index === words.length - 1 && (words[index - 1] ?? '').length > 1;
  return (endsName && DIRECTION_INITIALS.get(word)) || word;
}

function isQualifier(word: string, index: number, words: string[]): boolean {
  return QUALIFIER_WORDS.has(word) || /^\d/.test(word) || isSubdivisionLabel(word, index, words);
}

export function parseLocality(name: string): Locality {
  const allWords = normalizeSearchText(name)
    .replace(JOINED_SUFFIX_PATTERN, ' $1')
    .split(' ')
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .map(expandShorthand);
  const words = allWords.filter((word, index) => !isQualifier(word, index, allWords));
  return { name, words, key: words.join(''), qualifiers: allWords.filter(isQualifier) };
}

/** True if consecutive whole `words` join to `text`. */
function hasWordRun(words: string[], text: string): boolean {
  return words.some((_first, start) =>
    words.some((_last, end) => words.slice(start, end + 1).join('') === text)
  );
}

/** "HSR Layout" contains itself and "H.S.R. Layout, Sector 2". */
function containsLocality(outer: Locality, inner: Locality): boolean {
  if (!outer.qualifiers.every((qualifier) => inner.qualifiers.includes(qualifier))) return false;
  if (outer.words.length === 0) return outer.qualifiers.length > 0;
  return inner.key.includes(outer.key) && hasWordRun(inner.words, outer.key);
}

/** The names of the `storedLocalities` that lie in `outer`. */
export function listNamesWithin(outer: Locality, storedLocalities: Locality[]): string[] {
  return storedLocalities.filter((inner) => containsLocality(outer, inner)).map(({ name }) => name);
}

/** "HSR Layout, Sector 2" lies in "HSR Layout". */
function listParents({ name }: Locality): Locality[] {
  return name
    .replace(SUBDIVISION_PATTERN, ',')
    .split(/[,()]| - /)
    .map((part) => parseLocality(part.trim()))
    .filter(({ words }) => words.length > 0);
}

/** What a user can search for: the stored localities and their parents, one spelling of each. */
export function listSearchableLocalities(storedLocalities: Locality[]): Locality[] {
  const localitiesByKey = new Map(
    [...storedLocalities.flatMap(listParents), ...storedLocalities].map((locality) => [
      [locality.key, ...locality.qualifiers.toSorted()].join(' '),
      locality,
    ])
  );
  return [...localitiesByKey.values()];
}

/** Removes each locality that lies in another one of `localities`. */
export function selectOutermost(localities: Locality[]): Locality[] {
  return localities.filter(
    (inner) =>
      !localities.some((outer) => containsLocality(outer, inner) && !containsLocality(inner, outer))
  );
}
