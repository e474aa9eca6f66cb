import { MAX_IMAGE_PIXELS } from '@amberlap/shared';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../ApiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const PHOTO_SIZE_PX = 2400;
const THUMBNAIL_SIZE_PX = 480;
const LOGO_SIZE_PX = 512;
const LIGHT_LOGO_BRIGHTNESS = 200;
const DARK_BACKGROUND = '#16171b';
const MAX_QUEUE_LENGTH = 16;
const RETRY_AFTER_SECONDS = 30;

// The cache keeps decoded images in memory, and no image is converted twice.
sharp.cache(false);

// Concurrent conversions would occupy the thread pool that compression and file reads also use.
const runExclusively = pLimit(1);

function enqueueConversion(convertFile) {
  if (runExclusively.pendingCount >= MAX_QUEUE_LENGTH) {
    throw new ApiError(
      'RATE_LIMITED',
      `at most ${MAX_QUEUE_LENGTH} images can wait for conversion`,
      {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      },
    );
  }
  return runExclusively(convertFile);
}

function rejectInvalidImage() {
  throw createFieldError('file', 'invalidImage', 'file must be a complete JPEG, PNG or WebP image');
}

/** Returns a pipeline for `input`, upright, without metadata and at most `maxSizePx` on each side. */
async function openImage(input, maxSizePx) {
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
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true });
}

const encodeWebp = image => image.webp().toBuffer().catch(rejectInvalidImage);

/** Returns the WebP bytes of the image at `filePath` and of its thumbnail. */
export const convertPhoto = filePath =>
  enqueueConversion(async () => {
    const photo = await encodeWebp(await openImage(filePath, PHOTO_SIZE_PX));
    return [photo, await encodeWebp(await openImage(photo, THUMBNAIL_SIZE_PX))];
  });

/** Whether `logo` has transparent pixels, and visible ones that would disappear on white. */
async function isLightLogo(logo) {
  const { isOpaque, channels } = await sharp(logo).stats();
  if (isOpaque) return false;

  const logoOnBlack = await sharp(logo).flatten().greyscale().toBuffer();
  const [{ mean: brightness }] = (await sharp(logoOnBlack).stats()).channels;
  const coverage = channels.at(-1).mean / 255;
  return brightness / coverage > LIGHT_LOGO_BRIGHTNESS;
}

/** Returns the WebP bytes of the image at `filePath`, padded to an opaque square. */
export const convertLogo = filePath =>
  enqueueConversion(async () => {
    const image = await openImage(filePath, LOGO_SIZE_PX);
    const { data: logo, info } = await image
      .png()
      .toBuffer({ resolveWithObject: true })
      .catch(rejectInvalidImage);
    const background = (await isLightLogo(logo)) ? DARK_BACKGROUND : 'white';
    const sizePx = Math.max(info.width, info.height);
    return encodeWebp(
      sharp(logo).flatten({ background }).resize(sizePx, sizePx, { fit: 'contain', background }),
    );
  });
