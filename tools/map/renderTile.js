import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { TILE_SIZE, hasOverlap, padBox } from './geometry.js';
import { TILE_COLORS } from './style.js';
import { getTileBox } from './tileGrid.js';

const PIXEL_RATIO = 2;
const IMAGE_SIZE = TILE_SIZE * PIXEL_RATIO;
const WEBP_OPTIONS = { quality: 58, effort: 6 };
const LABEL_HALO_WIDTH = 3;

function drawShape(context, { paths }, { fill, stroke }) {
  context.beginPath();
  for (const [start, ...points] of paths) {
    context.moveTo(start.x, start.y);
    for (const { x, y } of points) context.lineTo(x, y);
  }
  if (fill) {
    context.fillStyle = fill;
    context.fill('evenodd');
  } else {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.setLineDash(stroke.dash ?? []);
    context.stroke();
  }
}

function drawLabel(context, { text, style, dotCenter, textCenter }) {
  context.font = style.font;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = TILE_COLORS.land;
  context.lineWidth = LABEL_HALO_WIDTH;
  context.setLineDash([]);
  context.strokeText(text, textCenter.x, textCenter.y);

  context.fillStyle = style.color;
  context.fillText(text, textCenter.x, textCenter.y);
  context.beginPath();
  context.arc(dotCenter.x, dotCenter.y, style.dotRadius, 0, 2 * Math.PI);
  context.fill();
}

async function encodeDataUrl(context) {
  const { data } = context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  const image = await sharp(data, { raw: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4 } })
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
  return `data:image/webp;base64,${image.toString('base64')}`;
}

/** Resolves to a WebP `data:` URL. `layers` and `labels` must be projected at the tile's zoom. */
export function renderTile(tile, layers, labels) {
  const tileBox = getTileBox(tile);
  // Strokes and halos extend beyond the bounding boxes of their shapes and labels.
  const paddedTileBox = padBox(tileBox, LABEL_HALO_WIDTH);
  const isVisible = ({ box }) => hasOverlap(box, paddedTileBox);

  const context = createCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');
  context.fillStyle = TILE_COLORS.sea;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-tileBox.left, -tileBox.top);
  context.lineJoin = 'round';

  for (const layer of layers) {
    for (const shape of layer.shapes.filter(isVisible)) drawShape(context, shape, layer);
  }
  for (const label of labels.filter(isVisible)) drawLabel(context, label);
  return encodeDataUrl(context);
}
