import { photoFileParamsSchema } from '../schemas/photos.js';
import { readImage } from '../services/photos/images.js';
import { defineRoute } from './framework/defineRoute.js';

export const photoRoutes = [
  defineRoute({
    method: 'get',
    path: '/photos/:fileKey/:variant.webp',
    operationId: 'getPhotoFile',
    summary: 'Get one variant of a listing photo',
    access: 'public',
    params: photoFileParamsSchema,
    response: { contentType: 'image/webp', cacheControl: 'public, max-age=31536000, immutable' },
    handle: ({ context, params }) => readImage(context, params.fileKey, params.variant),
  }),
];
