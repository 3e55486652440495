import { isMatch } from 'date-fns';
import { addMonthsToDate, getLaterDate, type BusinessDate } from '../dates.js';
import type { SearchFilters } from './filters.js';
import { defineRule, type PhraseRule } from './phraseRules.js';

const MONTH_NAMES = [
  ...['jan(?:uary)?', 'feb(?:ruary)?', 'mar(?:ch)?', 'apr(?:il)?', 'may', 'june?', 'july?'],
  ...['aug(?:ust)?', 'sep(?:t|tember)?', 'oct(?:ober)?', 'nov(?:ember)?', 'dec(?:ember)?'],
];
const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:[ ,/-]+(20[1-9]\d))?`;
const PREFIX = '(?:from|by|in|before|starting) ';

const AVAILABLE_NOW =
  'ready to move(?: in)?|immediate(?:ly)?(?: move[ -]?in)?|available (?:now|today)';

function getMonthNumber(name = ''): string {
  return String(MONTH_NAMES.findIndex((pattern) => pattern.startsWith(name.slice(0, 3))) + 1);
}

/** Without a year, a month before that of `today` belongs to the next year. */
function readDate(
  today: BusinessDate,
  [day = '', month = '', year]: (string | undefined)[]
): SearchFilters {
  const date = [year ?? today.slice(0, 4), month.padStart(2, '0'), day.padStart(2, '0')].join('-');
  // An impossible date sets no filter, but is consumed so that no rule takes its day for a rent.
  if (!isMatch(date, 'yyyy-MM-dd')) return {};

  const isNextYear = year === undefined && date.slice(0, 7) < today.slice(0, 7);
  return { availableFrom: isNextYear ? addMonthsToDate(date, 12) : getLaterDate(date, today) };
}

export function createDateRules(today: BusinessDate): PhraseRule[] {
  return [
    defineRule(AVAILABLE_NOW, { availableFrom: today }),
    defineRule(`(?:${PREFIX})?${DAY}[ -]?(?:of )?${MONTH}${YEAR}`, ([day, month, year]) =>
      readDate(today, [day, getMonthNumber(month), year])
    ),
    defineRule(
      String.raw`(?:${PREFIX})?${MONTH} ${DAY}(?![,.]\d| ?(?:-|to\b|k\b))${YEAR}`,
      ([month, day, year]) => readDate(today, [day, getMonthNumber(month), year])
    ),
    // Not after "in": "in mar" and "in jan" are also the start of Marathahalli and Janakpuri.
    defineRule(`(?:from|by|starting) ${MONTH}${YEAR}`, ([month, year]) =>
      readDate(today, ['1', getMonthNumber(month), year])
    ),
    defineRule(String.raw`${PREFIX}(\d{1,2})/(\d{1,2})${YEAR}`, (parts) => readDate(today, parts)),
  ];
}
