import { normalizeNumericText } from './digits.js';

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const DIGIT_WORD_PATTERN = new RegExp(`(?<![a-z])(?:${DIGIT_WORDS.join('|')})(?![a-z])`, 'g');

/** Numbers whose context shows that they are not part of a phone number. */
const OTHER_NUMBER_PATTERNS = [
  /(?:₹|\b(?:rs|inr|pin|pin ?code))[ .:-]*\d{1,7}\b/g,
  /\b\d{1,7} ?(?:\/-|(?:sq|sqft|sft|bhk|rk|km|k|lakh|st|nd|rd|th|am|pm)\b)/g,
  /\b\d{1,2}[./-]\d{1,2}[./-]20\d\d\b/g,
  /(?<![\d.])[012]?\d\.[0-5]\d(?![\d.]\d)\b/g,
];

const DIGIT_RUN_PATTERN = /\d+(?:[ .()/_*|~–—-]{1,3}\d+)*/g;
/** A mobile number, or any number with a trunk or country prefix. */
const PHONE_PATTERN = /^(?:(?:0|91|0091)[1-9]|[6-9])\d{9}$/;
const MAX_PHONE_DIGIT_COUNT = 14;
const ROUND_AMOUNT_PATTERN = /^[1-9]\d{0,4}00$/;
const PIN_CODE_PATTERN = /^[1-8]\d{5}$/;

/** "65000 - 70000" and "600028 1200" have the digits of a mobile number. */
function isAmountOrPinCode(digitGroup: string): boolean {
  return ROUND_AMOUNT_PATTERN.test(digitGroup) || PIN_CODE_PATTERN.test(digitGroup);
}

function startsWithPhoneNumber(digitGroups: string[]): boolean {
  return digitGroups.some((_group, index) => {
    const leadingGroups = digitGroups.slice(0, index + 1);
    return PHONE_PATTERN.test(leadingGroups.join('')) && !leadingGroups.every(isAmountOrPinCode);
  });
}

/** Detects an Indian phone number, also one that is split by separators or spelled in words. */
export function containsPhoneNumber(text: string): boolean {
  const digitText = normalizeNumericText(text).replace(DIGIT_WORD_PATTERN, (word) =>
    String(DIGIT_WORDS.indexOf(word))
  );
  const remainingText = OTHER_NUMBER_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ';'),
    digitText
  );

  return (remainingText.match(DIGIT_RUN_PATTERN) ?? []).some((digitRun) => {
    const digitGroups = digitRun.split(/\D+/);
    return digitGroups.some((_group, index) =>
      startsWithPhoneNumber(digitGroups.slice(index, index + MAX_PHONE_DIGIT_COUNT))
    );
  });
}
