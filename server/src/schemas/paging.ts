import { z } from 'zod';
import { decodeCursor, DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, type Cursor } from '../domain/paging.js';
import { businessDateSchema, idSchema } from './common.js';
import { createQueryNumberSchema } from './query.js';

const MAX_CURSOR_LENGTH = 1000;

export const limitSchema = createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(
  DEFAULT_PAGE_SIZE
);

export const cursorInstantSchema = z.iso.datetime().startsWith('2');

/** @param sortValueSchema Accepts only values that PostgreSQL can compare with the sort column. */
export function createCursorSchema(sortValueSchema: z.ZodType<string | number>): z.ZodType<Cursor> {
  const contentSchema = z.tuple([sortValueSchema, idSchema]);
  return z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .transform((encodedCursor, context) => {
      const result = contentSchema.safeParse(decodeCursor(encodedCursor));
      if (result.success) return result.data;
      context.addIssue('Pass the nextCursor of the previous page as cursor.');
      return z.NEVER;
    });
}

/** The query of a list that is sorted by a timestamp. */
export const instantPageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(cursorInstantSchema).optional(),
});

/** The query of a list that is sorted by a business date. */
export const datePageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(businessDateSchema).optional(),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
