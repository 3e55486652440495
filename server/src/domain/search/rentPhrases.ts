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
const UNIT = '(?:k|thousand|lakhs?|lacs?|l)';
const OTHER_MEASURE = String.raw`[.,]?\d| ?(?:sq|sft|km|mins|minute|min walk|year|yr|month\b|months|floor)`;
const AMOUNT = String.raw`((?:${CURRENCY} ?)?${NUMBER}(?!${OTHER_MEASURE})(?: ?${UNIT})?)(?: ?/-| ?${CURRENCY}(?! ?\d))?`;

const OTHER_COST = '(?:(?:security )?deposit|advance|maintenance)';
const MAX_PREFIX = String.raw`(?:under|below|within|up ?to|max(?:imum)?|less than|at most|not? (?:more than|above|over)|<=?)`;
const MAX_SUFFIX = '(?:max|or less|or below|and below|tak|ke andar|se kam)';
const MIN_PREFIX = String.raw`(?:above|over|more than|min(?:imum)?|at ?least|starting(?: from| at)?|from|>=?)`;
const MIN_SUFFIX = String.raw`(?:\+|plus|or more|and above|onwards)`;

function readPaise(text = ''): number | undefined {
  const amount = parseAmount(text);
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
function readBudget([text]: string[]): SearchFilters | undefined {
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

export const RENT_RULES: PhraseRule[] = [
  // These have no filter, and their amounts must not be read as the rent.
  defineRule(`${OTHER_COST} (?:${MAX_PREFIX} ?|of )?${AMOUNT}`, {}),
  defineRule(`(?:${MAX_PREFIX} ?)?${AMOUNT} ${OTHER_COST}`, {}),
  defineRule(`(?:between |from )?${AMOUNT} ?(?:-|to|and|se) ?${AMOUNT}(?: tak)?`, readRange),
  defineRentRule(`${MAX_PREFIX} ?(?:rent |budget )?${AMOUNT}`, (rentMax) => ({ rentMax })),
  defineRentRule(`${MIN_PREFIX} ?(?:rent |budget )?${AMOUNT}`, (rentMin) => ({ rentMin })),
  defineRentRule(`${AMOUNT} ${MAX_SUFFIX}`, (rentMax) => ({ rentMax })),
  defineRentRule(`${AMOUNT} ?${MIN_SUFFIX}`, (rentMin) => ({ rentMin })),
  defineRentRule(`(?:around|about|approx(?:imately)?|~) ?${AMOUNT}`, (paise) => ({
    rentMin: Math.round(paise * (1 - AROUND_FRACTION)),
    rentMax: Math.round(paise * (1 + AROUND_FRACTION)),
  })),
  defineRule(String.raw`${AMOUNT}(?!-\d)`, readBudget),
];
