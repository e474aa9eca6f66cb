import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const DEFAULT_LOGO_PATH = fileURLToPath(new URL('circuit.svg', import.meta.url));
// The logo stays whole when a messenger crops the image to its central square.
const CANVAS = { width: 1200, height: 630, channels: 3, background: '#16171b' };
const LOGO_SIZE_PX = 480;

/** Returns a link-preview image. It is a JPEG, because several messengers do not show WebP. */
export async function renderPreviewImage(logoFilePath) {
  const logo = await sharp(logoFilePath ?? DEFAULT_LOGO_PATH)
    .resize(LOGO_SIZE_PX, LOGO_SIZE_PX, { fit: 'inside' })
    .flatten({ background: logoFilePath ? 'white' : CANVAS.background })
    .toBuffer();
  return sharp({ create: CANVAS })
    .composite([{ input: logo }])
    .jpeg()
    .toBuffer();
}
