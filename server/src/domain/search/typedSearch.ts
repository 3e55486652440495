import { normalizeNumericText } from '../digits.js';
import { createDateRules } from './datePhrases.js';
import {
  MAX_LOCALITY_FILTER_COUNT,
  MAX_SEARCH_TEXT_LENGTH,
  type SearchFilters,
} from './filters.js';
import { HOME_RULES } from './homePhrases.js';
import type { Locality } from './localities.js';
import { hasOtherDirection, resolveLocalities } from './localityMatching.js';
import { applyRules, defineRule, PHRASE_SEPARATOR } from './phraseRules.js';
import { orderRentRange, RENT_RULES } from './rentPhrases.js';
import { SUBDIVISION_WORDS } from './searchText.js';

const MAX_LOCALITY_WORD_COUNT = 6;
/** Each run of words is compared with every locality, so the words after these are not looked up. */
const MAX_LOOKED_UP_WORD_COUNT = 10;

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five'];
const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`\b(?:${NUMBER_WORDS.join('|')})(?=[ -]?(?:bhk|rk|bed|room|sharing)| or | to )`,
  'g'
);
/** The missing spaces of "2bhkhsr" and "hsr2bhk". */
const JOINED_BHK_PATTERN = /(?<=\d ?bhk)(?=[a-z]{2}|\d|[<>])|(?<=[a-z])(?=\d ?bhk)/g;
/** The plus of "20k+2k maintenance", unlike that of "20k+" and "3+bhk". */
const JOINED_PLUS_PATTERN = /\+(?=\d| ?maint)/g;

const SUBDIVISION = `(?:${SUBDIVISION_WORDS.join('|')}|sec|ph|blk)`;
/** Matches "4th block", "sector 2", "sector v" and "c block". */
const SUBDIVISION_PATTERN = new RegExp(
  [
    String.raw`\b\d{1,2}(?:st|nd|rd|th) ${SUBDIVISION}\b`,
    String.raw`\b${SUBDIVISION}[ .-]?\d{1,3}[a-d]?\b(?!,\d{3}| ?(?:bhk|rk|k)\b)`,
    String.raw`\b${SUBDIVISION}[ -](?:[ivx]+|[a-z])\b`,
    String.raw`\b[a-z] block\b`,
  ].join('|'),
  'g'
);

/** The later numbers of "sector_1, 2 or 3". */
const LISTED_NUMBER = String.raw` ?(?:,|/|&|or|and) ?(\d{1,3})\b`;
const SUBDIVISION_LIST_PATTERN = new RegExp(
  String.raw`([a-z., ]*\b${SUBDIVISION})_?\d+(?:${LISTED_NUMBER})+`,
  'g'
);

/** No filter excludes a locality, and "not in HSR" must not ask for it. */
const EXCLUSION_RULE = defineRule(
  `(?:not(?! far)|except|excluding|other than|apart from|anywhere but) (?:(?! but )[^,${PHRASE_SEPARATOR}])+`,
  {}
);

const FILLER_RULE = defineRule(
  [
    '(?:no|without|zero) broker(?:age|s)?|(?:direct |by |without )?owners?|verified|available',
    '(?:per |a )?month(?:ly)?|pm|min|max|budget|price|rent(?:als?)?|lease|to[ -]?let',
    'homes?|rooms?|propert(?:y|ies)|accommodation|bachelors?|family|families|students?|working',
    'i|im|am|want|need|looking|show|find|me|please|any|anywhere|only|good|best|included|urgent(?:ly)?|negotiable|mov(?:e|ing)',
    'a|an|the|is|but|in|at|on|for|from|with|and|or|to|near|around|close|not far',
    'mein|ke|liye|paas|chahiye|ghar|kiraye|par',
  ].join('|'),
  {}
);

export interface SearchVocabulary {
  localities: Locality[];
  /** The current and former names of the city, which add nothing to a search inside it. */
  cityNames: string[];
  today: string;
}

export interface ParsedSearch {
  filters: SearchFilters;
  /** The phrases that no rule read: locality names, or words of a title. */
  freePhrases: string[];
}

/** Writes "sector 2" as "sector_2", so that no rule takes its number for a BHK or a rent. */
function prepareText(text: string): string {
  return normalizeNumericText(text)
    .replace(/['’"“”]/g, '')
    .replace(/[–—]/g, '-')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(JOINED_BHK_PATTERN, ' ')
    .replace(JOINED_PLUS_PATTERN, ' + ')
    .replace(SUBDIVISION_PATTERN, (phrase) => phrase.replace(/[ .-]/, '_'));
}

/** Writes "hsr sector_1 or 2" as two phrases, "hsr sector_1" and "hsr sector_2". */
function expandSubdivisionLists(text: string): string {
  return text.replace(SUBDIVISION_LIST_PATTERN, (list, name: string) =>
    list.replace(new RegExp(LISTED_NUMBER, 'g'), `${PHRASE_SEPARATOR}${name}_$1`)
  );
}

function splitPhrases(text: string): string[][] {
  return text
    .replace(/[,!?]/g, ' ')
    .replace(/[/&+;]/g, PHRASE_SEPARATOR)
    .split(PHRASE_SEPARATOR)
    .map((phrase) => phrase.split(' ').filter((word) => /[\p{L}\p{N}]/u.test(word)))
    .map((words) => words.map((word) => word.replaceAll('_', ' ')))
    .filter((words) => words.length > 0);
}

/** Reads `words` from the left, and takes the longest locality name at each position. */
function extractLocalities(
  words: string[],
  candidates: Locality[]
): { names: string[]; otherWords: string[] } {
  const names: string[] = [];
  const otherWords: string[] = [];

  let start = 0;
  let end = Math.min(words.length, MAX_LOCALITY_WORD_COUNT);
  while (start < Math.min(words.length, MAX_LOOKED_UP_WORD_COUNT)) {
    const span = words.slice(start, end);
    const allowsPrefix = span.length === words.length;
    const textWithNextWord = words.slice(start, end + 1).join(' ');
    const localities = resolveLocalities(span.join(' '), candidates, { allowsPrefix }).filter(
      (locality) => !hasOtherDirection(textWithNextWord, locality)
    );
    if (localities.length === 0 && span.length > 1) {
      end--;
      continue;
    }
    if (localities.length === 0) otherWords.push(...span);
    names.push(...localities.map(({ name }) => name));
    start = end;
    end = Math.min(words.length, start + MAX_LOCALITY_WORD_COUNT);
  }
  return { names, otherWords: [...otherWords, ...words.slice(start)] };
}

/** "Ladies" alone asks for a PG, "2 BHK for ladies" does not, and a PG has beds in place of a BHK. */
function reconcilePgFilters(filters: SearchFilters): SearchFilters {
  const { type, bhk, pgOccupants, pgBedsPerRoom } = filters;
  const isPg = type
    ? type.every((value) => value === 'pg')
    : !bhk && (pgOccupants ?? pgBedsPerRoom) !== undefined;
  if (!isPg) return { ...filters, pgOccupants: undefined, pgBedsPerRoom: undefined };

  const singleRoomBeds = bhk?.includes(0) ? [1] : undefined;
  return {
    ...filters,
    type: ['pg'],
    bhk: undefined,
    pgBedsPerRoom: pgBedsPerRoom ?? singleRoomBeds,
  };
}

/** Reads a search such as "2bhk hsr under 30k". Words that name no filter become `q`. */
export function parseTypedSearch(text: string, vocabulary: SearchVocabulary): ParsedSearch {
  const { filters, remainingText } = applyRules(prepareText(text), [
    ...HOME_RULES,
    ...createDateRules(vocabulary.today),
    ...RENT_RULES,
    EXCLUSION_RULE,
  ]);
  const freeText = applyRules(expandSubdivisionLists(remainingText), [FILLER_RULE]).remainingText;

  const phrases = splitPhrases(freeText);
  const extractions = phrases.map((words) => extractLocalities(words, vocabulary.localities));
  const names = [...new Set(extractions.flatMap((extraction) => extraction.names))];
  // These are dropped only now, since a name can contain them: "East of Kailash", "Navi Mumbai".
  const ignoredWords = ['of', ...vocabulary.cityNames.join(' ').toLowerCase().split(' ')];
  const keywords = extractions
    .flatMap(({ otherWords }) => otherWords)
    .filter((word) => !ignoredWords.includes(word));

  return {
    filters: {
      ...orderRentRange(reconcilePgFilters(filters)),
      localities: names.length > 0 ? names.slice(0, MAX_LOCALITY_FILTER_COUNT) : undefined,
      q: keywords.length > 0 ? keywords.join(' ').slice(0, MAX_SEARCH_TEXT_LENGTH) : undefined,
    },
    freePhrases: phrases.map((words) => words.join(' ')),
  };
}
