const TRIGRAM_LENGTH = 3;

/** A `LIKE` pattern that matches any value containing `text`, with its wildcards taken literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Whether `text` is long enough for a trigram index to find it. */
export function hasTrigram(text: string): boolean {
  return text.trim().length >= TRIGRAM_LENGTH;
}
