import { MAX_IMAGE_BYTES } from '@amberlap/shared';
import multer from 'multer';
import { ApiError } from '../ApiError.js';

// The file stays in memory, so a refused upload leaves nothing on disk.
const readParts = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 16 * 1024 },
}).single('file');

function toApiError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('TOO_LARGE', `file must be at most ${MAX_IMAGE_BYTES} bytes`, {
      fieldErrors: { file: 'imageTooLarge' },
    });
  }
  return new ApiError('INVALID_INPUT', `malformed multipart body: ${error.message}`);
}

/** Sets `request.body`, and `request.file` from the optional part named "file". */
export function parseMultipart(request, response, next) {
  readParts(request, response, error => next(error && toApiError(error)));
}
