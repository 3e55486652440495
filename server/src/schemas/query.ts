import { z } from 'zod';

const MAX_LIST_LENGTH = 50;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Reads a query value as a decimal number. Unlike `z.coerce`, it rejects blank text. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(
  schema: Schema
): z.ZodType<z.output<Schema>> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    schema
  );
}

/** Reads a comma-separated query value as an array. */
export function createQueryListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength = MAX_LIST_LENGTH,
  tooLongMessage = `Pass at most ${maxLength} values.`
): z.ZodType<z.output<Item>[]> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(',').map((item) => item.trim()) : value),
      z.array(itemSchema).max(maxLength, tooLongMessage)
    )
    .describe('Comma-separated values');
}
