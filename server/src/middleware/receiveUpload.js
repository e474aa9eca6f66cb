import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MAX_IMAGE_BYTES } from '@amberlap/shared';
import multer from 'multer';
import { ApiError } from '../ApiError.js';
import { createTemporaryFileName, throwStorageError } from '../services/uploadDirectory.js';

const LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 16 * 1024 };

function throwUploadError(error) {
  if (error.syscall) throwStorageError(error);
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('TOO_LARGE', `file must be at most ${MAX_IMAGE_BYTES} bytes`, {
      fieldErrors: { file: 'imageTooLarge' },
    });
  }
  throw new ApiError('INVALID_INPUT', `malformed multipart body: ${error.message}`);
}

/**
 * Returns a route handler that responds with the result of `createResource(request)`. The optional
 * multipart part "file" is at `request.file.path` during that call, and is deleted afterwards.
 */
export const receiveUpload =
  ({ uploadDirectory }, createResource) =>
  async (request, response) => {
    const fileName = createTemporaryFileName();
    const storage = multer.diskStorage({
      destination: (request, file, callback) => callback(null, uploadDirectory),
      filename: (request, file, callback) => callback(null, fileName),
    });
    const readParts = promisify(multer({ storage, limits: LIMITS }).single('file'));

    let resource;
    try {
      await readParts(request, response).catch(throwUploadError);
      resource = await createResource(request);
    } finally {
      await rm(join(uploadDirectory, fileName), { force: true }).catch(throwStorageError);
    }
    response.status(201).json(resource);
  };
