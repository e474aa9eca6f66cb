import { MAX_IMAGE_PIXELS } from '@amberlap/shared';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../ApiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectInvalidImage() {
  throw createFieldError('file', 'invalidImage', 'file must be a complete JPEG, PNG or WebP image');
}

/** Returns `input` as an upright WebP image without metadata, at most `maxSizePx` on each side. */
export async function convertImage(input, maxSizePx) {
  if (input.length === 0) rejectInvalidImage();

  // The default failOn level also rejects phone photos that have harmless decoder warnings.
  const image = sharp(input, { failOn: 'truncated', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `file must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width * height}`;
    throw new ApiError('TOO_LARGE', message, { fieldErrors: { file: 'imageTooLarge' } });
  }

  return image
    .autoOrient()
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(rejectInvalidImage);
}
