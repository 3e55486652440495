/** Words that number the parts of a locality, as in "Sector 2" and "4th Block". */
export const SUBDIVISION_WORDS = ['sector', 'phase', 'block', 'stage'];

/**
 * Applied in order to lowercase text, here and by the `search_text` column, so each pattern must
 * mean the same in JavaScript and PostgreSQL.
 */
export const SEARCH_TEXT_REPLACEMENTS: [pattern: string, replacement: string][] = [
  ["[.'’]", ''],
  ['(?<=[0-9])(st|nd|rd|th)(?![a-z])', ''],
  ['(?<=[a-z])(?=[0-9])|(?<=[0-9])(?=[a-z][a-z])', ' '],
  ['[-–—,/()|:!?&+" ]+', ' '],
];

const COMPILED_REPLACEMENTS = SEARCH_TEXT_REPLACEMENTS.map(
  ([pattern, replacement]) => [new RegExp(pattern, 'g'), replacement] as const
);

const SUBDIVISION = `(?:${SUBDIVISION_WORDS.join('|')})`;
const TERM_PATTERN = new RegExp(
  String.raw`${SUBDIVISION} \d\S*|\d+ (?:${SUBDIVISION}|bhk|rk)\b|\S+`,
  'g'
);

/** `H.S.R. Layout, Sector-2` becomes `hsr layout sector 2`. */
export function normalizeSearchText(text: string): string {
  return COMPILED_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase()
  ).trim();
}

/**
 * The substrings that `search_text` must contain. A number is matched whole and with the word that
 * it belongs to, so "sector 2" finds neither Sector 21 nor a 2 BHK in Sector 1.
 */
export function toSearchTerms(text: string): string[] {
  const terms = normalizeSearchText(text).match(TERM_PATTERN) ?? [];
  return [...new Set(terms)].map((term) => (/\d/.test(term) ? ` ${term} ` : term));
}
