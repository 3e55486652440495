/** Format characters that pasted text brings, and the two marks that make a digit an emoji. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2064\u2066-\u206F\uFEFF]|\uFE0F|\u20E3/g;
const INDIC_CHARACTER_PATTERN = /[\u0900-\u0D7F]/g;
const INDIC_BLOCK_SIZE = 0x80;
/** The offset of zero in each block from Devanagari to Malayalam. */
const INDIC_ZERO_OFFSET = 0x66;

function toAsciiDigit(character: string): string {
  const digit = (character.charCodeAt(0) % INDIC_BLOCK_SIZE) - INDIC_ZERO_OFFSET;
  return digit >= 0 && digit <= 9 ? String(digit) : character;
}

/** Returns `text` in lower case, with ASCII digits, single spaces and no invisible characters. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(INDIC_CHARACTER_PATTERN, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
}
