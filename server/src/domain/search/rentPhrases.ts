import { parseAmount } from '../amounts.js';
import { toPaise } from '../money.js';
import type { SearchFilters } from './filters.js';
import { defineRule, type PhraseRule } from './phraseRules.js';

/** No rent is this low, so "under 30" means thousands. */
const MAX_SHORTHAND_PAISE = toPaise(200);
const MIN_BUDGET_PAISE = toPaise(1000);
const ROUND_BUDGET_PAISE = toPaise(100);
const AROUND_FRACTION = 0.2;

const CURRENCY = String.raw`(?:₹|rs\.?|inr|rupees?)`;
const NUMBER = String.raw`\d+(?:,\d{2,3})*(?:\.\d+)?`;
const HINDI_THOUSAND = 'ha[zj]aa?r';
const UNIT = `(?:k|thousand|${HINDI_THOUSAND}|lakhs?|lacs?|l)`;
const AMOUNT = String.raw`((?:${CURRENCY} ?)?${NUMBER}(?![.,]?\d)(?: ?${UNIT})?)(?: ?/-| ?${CURRENCY}(?! ?\d))?`;

const PIN_CODE_PATTERN = /^\d{3}(?!000)\d{3}$/;

const OTHER_COST =
  '(?:(?:security )?deposite?|security (?:amount|money)|advance|maint[ae]i?n[ae]nce)';
const SIZE_UNIT = String.raw`(?: ?(?:sq(?:uare)?\.? ?(?:ft|feet)|sft|kms?|mtrs?|met(?:er|re)s?)|m)`;
const COUNTED_NOUN = [
  'bath(?:room)?s?|washrooms?|toilets?|floors?',
  '(?:mins|minutes?|min(?= walk))(?: walk)?|hours?|hrs?|times|days?|weeks?|months?|years?|yrs?',
  'people|persons?|members?|adults?|friends|bachelors|students',
].join('|');

const LESS = '(?:under|below|(?:less|lesser|lower|cheaper) th[ae]n)';
const MORE = '(?:above|over|exceeding|(?:more|greater|higher) th[ae]n)';
const MAX_PREFIX = `(?:not? ${MORE}|(?<!not? )${LESS}|within|up ?to|till|max(?:imum)?|at most|<=?)`;
const MIN_PREFIX = `(?:not? ${LESS}|${MORE}|min(?:imum)?|at ?least|starting(?: from| at)?|from|>=?)`;
const MAX_SUFFIX =
  '(?:max(?:imum)?|(?:or |and )?(?:less|below|under)|tak|ke andar|se (?:kam|n[ie]+che))';
const MIN_SUFFIX = String.raw`(?:\+|plus|min(?:imum)?|(?:or |and |& ?)?above|or more|and up|onwards|se (?:upar|[zj]yada))`;

function readPaise(text = ''): number | undefined {
  const amount = parseAmount(text.replace(new RegExp(HINDI_THOUSAND), 'k'));
  return amount.isValid ? amount.paise : undefined;
}

function readRent(text = ''): number | undefined {
  const paise = readPaise(text);
  return paise !== undefined && paise <= MAX_SHORTHAND_PAISE ? paise * 1000 : paise;
}

/** The first amount takes the unit of the second where that fits: "30-45k", "1-1.5 lakh". */
function readRange([firstText = '', secondText = '']: string[]): SearchFilters | undefined {
  const second = readRent(secondText);
  if (second === undefined) return undefined;

  const unit = /[a-z]*$/.exec(secondText)?.[0] ?? '';
  const firstInUnit = readRent(firstText + unit) ?? Infinity;
  const first = firstInUnit <= second ? firstInUnit : readRent(firstText);
  return first === undefined ? undefined : { rentMin: first, rentMax: second };
}

/** "30k-20k" means the same as "20k-30k". */
export function orderRentRange(filters: SearchFilters): SearchFilters {
  const { rentMin = 0, rentMax = Infinity } = filters;
  return rentMin > rentMax ? { ...filters, rentMin: rentMax, rentMax: rentMin } : filters;
}

/** An amount by itself is a budget, unless it looks like a house number or a PIN code. */
function readBudget([text = '']: string[]): SearchFilters | undefined {
  if (PIN_CODE_PATTERN.test(text)) return undefined;

  const paise = readPaise(text) ?? 0;
  const isBudget = paise >= MIN_BUDGET_PAISE && paise % ROUND_BUDGET_PAISE === 0;
  return isBudget ? { rentMax: paise } : undefined;
}

function defineRentRule(source: string, toFilters: (paise: number) => SearchFilters): PhraseRule {
  return defineRule(source, ([text]) => {
    const paise = readRent(text);
    return paise === undefined ? undefined : toFilters(paise);
  });
}

/** Consumes a quantity such as "within 2-3 km", given the patterns of its number and unit. */
function defineQuantityRule(number: string, unit: string): PhraseRule {
  const prefix = `(?:(?:${MAX_PREFIX}|${MIN_PREFIX}) ?)?`;
  return defineRule(`${prefix}${number}(?: ?(?:-|to|or) ?${number})?[+]?${unit}`, {});
}

/** These have no filter, and their numbers must not be read as the rent. */
const OTHER_NUMBER_RULES = [
  defineQuantityRule(NUMBER, SIZE_UNIT),
  defineQuantityRule(String.raw`\d{1,2}(?:st|nd|rd|th)?`, ` ?(?:${COUNTED_NOUN})`),
  defineRule(`(?:no|zero|without) ${OTHER_COST}`, {}),
  // In "25k + maintenance" and "25k maintenance included", the amount is the rent.
  defineRule(
    `(?:(?:[+]|plus|with|(?:in|ex)cl(?:uding)?) ?)(?:${AMOUNT} )?${OTHER_COST}(?! ?\\d)`,
    {}
  ),
  defineRule(`${OTHER_COST} (?:(?:in|ex)clu[ds]\\w+|extra|separate)`, {}),
  defineRule(
    `${OTHER_COST}[ :=-]+(?:${MAX_PREFIX} ?|of |around )?${AMOUNT}(?: ?(?:-|to) ?${AMOUNT})?(?! rent\\b(?! ?\\d))`,
    {}
  ),
  defineRule(`(?:${MAX_PREFIX} ?)?(?:${AMOUNT} ?(?:-|to) ?)?${AMOUNT} ${OTHER_COST}`, {}),
  defineRule(`(?:(?:low|less) )?${OTHER_COST}`, {}),
];

export const RENT_RULES: PhraseRule[] = [
  ...OTHER_NUMBER_RULES,
  defineRule(`(?:between |from )?${AMOUNT} ?(?:-|to|and|se) ?${AMOUNT}(?: tak)?`, readRange),
  defineRule(String.raw`([1-9][05]) (\d{2} ?k)`, readRange),
  defineRentRule(`${MAX_PREFIX} ?(?:rent |budget )?${AMOUNT}`, (rentMax) => ({ rentMax })),
  defineRentRule(`${MIN_PREFIX} ?(?:rent |budget )?${AMOUNT}`, (rentMin) => ({ rentMin })),
  defineRentRule(`${AMOUNT} ${MAX_SUFFIX}`, (rentMax) => ({ rentMax })),
  defineRentRule(`${AMOUNT} ?${MIN_SUFFIX}`, (rentMin) => ({ rentMin })),
  defineRentRule(`(?:around|about|approx(?:imately)?|~) ?${AMOUNT}`, (paise) => ({
    rentMin: Math.round(paise * (1 - AROUND_FRACTION)),
    rentMax: Math.round(paise * (1 + AROUND_FRACTION)),
  })),
  defineRentRule(`budget(?: is| of)?[ :]+${AMOUNT}`, (rentMax) => ({ rentMax })),
  defineRule(String.raw`${AMOUNT}(?!-\d)`, readBudget),
];
