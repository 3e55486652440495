/** In each block from Devanagari to Malayalam, the code point of zero ends in hexadecimal 6. */
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0966-\u0D6F]/gu;

/** Returns `text` in lower case, with ASCII digits, single spaces and no invisible characters. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}|\uFE0F|\u20E3/gu, '')
    .replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) - 6) % 16))
    .replace(/\s+/g, ' ')
    .trim();
}
