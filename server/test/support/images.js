import sharp from 'sharp';

export const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

export const JPEG_FILE = await createImage().jpeg().toBuffer();
