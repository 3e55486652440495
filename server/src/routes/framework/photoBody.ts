import type { Request } from 'express';
import { z } from 'zod';
import { getUploadedPhoto, parsePhotoUpload } from '../../middleware/photoUpload.js';
import { parseInput } from './createRouter.js';
import type { CustomBody } from './defineRoute.js';

/** The `customBody` of a route that takes one photo and the text fields of `fieldsSchema`. */
export function definePhotoBody(fieldsSchema: z.ZodObject): CustomBody {
  const photo = z
    .string()
    .meta({ format: 'binary', description: 'A JPEG or PNG of at most 10 MB' });
  return {
    contentType: 'multipart/form-data',
    schema: fieldsSchema.extend({ photo }),
    parser: parsePhotoUpload,
  };
}

export function readPhotoBody<Schema extends z.ZodObject>(
  request: Request,
  fieldsSchema: Schema
): z.output<Schema> & { content: Buffer } {
  return { content: getUploadedPhoto(request), ...parseInput(fieldsSchema, request.body) };
}
