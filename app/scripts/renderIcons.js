import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from './paths.js';

const SOURCE_FILE = path.join(APP_DIRECTORY, 'src/assets/icon/circuit.svg');
const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios/Amberlap/Images.xcassets');
const ANDROID_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main/res');
const BACKGROUND_COLOR = '#16171B';

const IOS_IMAGES = [
  { file: 'AppIcon.appiconset/icon.png', canvasSize: 1024, logoSize: 900, isOpaque: true },
  { file: 'SplashScreenLogo.imageset/image.png', canvasSize: 180, logoSize: 180 },
  { file: 'SplashScreenLogo.imageset/image@2x.png', canvasSize: 360, logoSize: 360 },
  { file: 'SplashScreenLogo.imageset/image@3x.png', canvasSize: 540, logoSize: 540 },
];

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// Sizes are in dp. Masks keep a circle of 66 dp of an adaptive icon and 192 dp of a splash icon.
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', canvasSize: 48, logoSize: 44, isOpaque: true },
  { type: 'mipmap', name: 'ic_launcher_foreground', canvasSize: 108, logoSize: 60 },
  { type: 'drawable', name: 'ic_notification', canvasSize: 24, logoSize: 24 },
  { type: 'drawable', name: 'splashscreen_logo', canvasSize: 288, logoSize: 180 },
];

async function renderImage(outputFile, { canvasSize, logoSize, isOpaque }, scale = 1) {
  const margin = ((canvasSize - logoSize) * scale) / 2;
  const background = isOpaque ? BACKGROUND_COLOR : 'transparent';

  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(SOURCE_FILE)
    .resize(logoSize * scale)
    .flatten(isOpaque ? { background } : false)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .toFile(outputFile);
}

for (const image of IOS_IMAGES) {
  await renderImage(path.join(IOS_DIRECTORY, image.file), image);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const image of ANDROID_IMAGES) {
    const file = `${image.type}-${density}/${image.name}.png`;
    await renderImage(path.join(ANDROID_DIRECTORY, file), image, scale);
  }
}
