import { getEditDistance } from './editDistance.js';
import { DIRECTIONS, parseLocality, selectOutermost, type Locality } from './localities.js';

/** A match costs 1 for each typo, so these rank after an exact name and before a typo. */
const PREFIX_COST = 0.25;
const LATER_WORD_COST = 0.5;
const NO_MATCH = Infinity;

const MIN_RESOLVED_PREFIX_LENGTH = 4;
const MIN_MISSPELT_PREFIX_LENGTH = 5;

type CostFunction = (typed: Locality, candidate: Locality) => number;

export interface LocalityMatch {
  locality: Locality;
  cost: number;
}

/** Short names get no tolerance: HSR and HBR are different localities. */
function getMaxTypoCount(name: string): number {
  if (name.length < 4) return 0;
  return name.length < 9 ? 1 : 2;
}

function countTypos(text: string, expected: string): number {
  const maxTypoCount = getMaxTypoCount(expected);
  // Two cheap lower bounds rule out most names before the edit distance is computed.
  if (Math.abs(text.length - expected.length) > maxTypoCount) return NO_MATCH;
  if ([...expected].filter((letter) => !text.includes(letter)).length > maxTypoCount)
    return NO_MATCH;

  // A different first letter more often means a different word, so it counts twice.
  const typoCount = getEditDistance(text, expected) + (text[0] === expected[0] ? 0 : 1);
  return typoCount <= maxTypoCount ? typoCount : NO_MATCH;
}

/** The name with its first qualifier, which a user can misspell or leave unfinished too. */
function getLongName({ key, qualifiers: [firstQualifier = ''] }: Locality): string {
  return key + firstQualifier;
}

function getNameCost(typed: Locality, candidate: Locality): number {
  const text = typed.key;
  if (text === '') {
    const isSameName =
      candidate.words.length === 0 && typed.qualifiers.length === candidate.qualifiers.length;
    return isSameName ? 0 : NO_MATCH;
  }
  return Math.min(countTypos(text, candidate.key), countTypos(text, getLongName(candidate)));
}

/** Joins the typed words, without a last one that is the start of a qualifier, as in "hsr lay". */
function getTypedPrefix({ words }: Locality, candidate: Locality): string {
  const lastWord = words.at(-1) ?? '';
  const endsInQualifier =
    words.length > 1 && candidate.qualifiers.some((qualifier) => qualifier.startsWith(lastWord));
  return (endsInQualifier ? words.slice(0, -1) : words).join('');
}

function getNameOrPrefixCost(typed: Locality, candidate: Locality): number {
  const isPrefix =
    typed.key.length >= MIN_RESOLVED_PREFIX_LENGTH &&
    getLongName(candidate).startsWith(getTypedPrefix(typed, candidate));
  // "Sector 2" alone names every Sector 2, unless a locality has exactly that name.
  const isSubdivision = typed.words.length === 0 && typed.qualifiers.length > 1;
  return Math.min(
    getNameCost(typed, candidate),
    isPrefix || isSubdivision ? PREFIX_COST : NO_MATCH
  );
}

function getSuggestionCost(typed: Locality, candidate: Locality): number {
  const text = getTypedPrefix(typed, candidate);
  const longName = getLongName(candidate);
  const costs = [getNameCost(typed, candidate)];

  if (longName.startsWith(text)) costs.push(PREFIX_COST);
  if (candidate.words.some((word) => word.startsWith(text))) costs.push(LATER_WORD_COST);
  if (text.length >= MIN_MISSPELT_PREFIX_LENGTH) {
    const prefixes = [-1, 0, 1].map((offset) => longName.slice(0, text.length + offset));
    costs.push(...prefixes.map((prefix) => countTypos(text, prefix) + PREFIX_COST));
  }
  return Math.min(...costs);
}

function findMatches(text: string, candidates: Locality[], getCost: CostFunction): LocalityMatch[] {
  const typed = parseLocality(text);
  return candidates
    .filter(({ qualifiers }) => typed.qualifiers.every((word) => qualifiers.includes(word)))
    .map((locality) => ({ locality, cost: getCost(typed, locality) }))
    .filter(({ cost }) => cost !== NO_MATCH);
}

/** True for "andheri east" and Andheri West. */
export function hasOtherDirection(text: string, locality: Locality): boolean {
  const listDirections = ({ qualifiers }: Locality): string[] =>
    qualifiers.filter((word) => DIRECTIONS.includes(word));
  const typedDirections = listDirections(parseLocality(text));
  return (
    typedDirections.length > 0 &&
    listDirections(locality).some((direction) => !typedDirections.includes(direction))
  );
}

/** Every locality that the user may be starting to type. */
export function suggestLocalities(text: string, candidates: Locality[]): LocalityMatch[] {
  return findMatches(text, candidates, getSuggestionCost);
}

/** The localities that `text` names. "Andheri" names both Andheri East and Andheri West. */
export function resolveLocalities(
  text: string,
  candidates: Locality[],
  { allowsPrefix }: { allowsPrefix: boolean }
): Locality[] {
  const matches = findMatches(text, candidates, allowsPrefix ? getNameOrPrefixCost : getNameCost);
  const lowestCost = Math.min(...matches.map(({ cost }) => cost));
  return selectOutermost(
    matches.filter(({ cost }) => cost === lowestCost).map(({ locality }) => locality)
  );
}
