import { z } from 'zod';
import { PHOTO_VARIANTS } from '../domain/photos.js';
import { idParamsSchema, idSchema } from './common.js';

export const imageSetSchema = z
  .object({
    url: z.string().describe('Path of the full-size variant, relative to the API address'),
    thumbnailUrl: z.string().describe('Path of the card variant, relative to the API address'),
    blurhash: z.string(),
  })
  .meta({ id: 'ImageSet' });
export type ImageSet = z.infer<typeof imageSetSchema>;

export const photoSchema = z
  .object({ id: idSchema, position: z.int(), ...imageSetSchema.shape })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

export const photoFileParamsSchema = z.object({
  fileKey: idSchema,
  variant: z.enum(PHOTO_VARIANTS),
});
