import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import { PayloadTooLargeError, ValidationError, type DomainError } from '../domain/errors.js';

const MAX_PHOTO_MEGABYTES = 10;

/** The file stays in memory until it has been decoded, so a refused upload leaves nothing on disk. */
const readMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 4096 },
}).single('photo');

function toUploadError(error: unknown): DomainError {
  if (!(error instanceof multer.MulterError)) {
    return new ValidationError({ photo: 'The upload was incomplete. Try again.' });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new PayloadTooLargeError(`Choose a photo of at most ${MAX_PHOTO_MEGABYTES} MB.`)
    : new ValidationError({ photo: 'Send one photo at a time, in the field "photo".' });
}

/** Parses a multipart body with one file, `photo`. Its text fields become `request.body`. */
export const parsePhotoUpload: RequestHandler = (request, response, next) => {
  void readMultipartBody(request, response, (error: unknown) =>
    next(error ? toUploadError(error) : undefined)
  );
};

/** The file's name and declared type are ignored. The encoder judges the content. */
export function getUploadedPhoto(request: Request): Buffer {
  if (!request.file) throw new ValidationError({ photo: 'Choose a photo to upload.' });
  return request.file.buffer;
}
