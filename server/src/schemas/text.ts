import { z } from 'zod';

/** Control characters other than tab, line feed and carriage return. PostgreSQL rejects NUL. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]/u;

/** Zero-width space, direction marks and BOM, which pasted text brings. Indian scripts need ZWJ and ZWNJ. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

function createTextSchema(
  maxLength: number,
  normalizeSpace: (text: string) => string
): z.ZodString {
  return z
    .string('Fill in this field.')
    .overwrite((text) => text.toWellFormed().replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .overwrite(normalizeSpace)
    .normalize('NFC')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !CONTROL_CHARACTER_PATTERN.test(text),
      'Remove the hidden control character.'
    );
}

/** One line of typed text, possibly empty. Each run of white space becomes one space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, (text) => text.replace(/\s+/g, ' '));
}

/** Typed text that keeps its line breaks, possibly empty. */
export function createParagraphSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, (text) => text.replace(/\r\n?/g, '\n'));
}
