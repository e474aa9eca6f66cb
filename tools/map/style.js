import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

const FONT_FAMILY = 'Map Label';
const FONT_PATH = fileURLToPath(
  new URL('../../app/src/assets/fonts/Inter-SemiBold.ttf', import.meta.url),
);

export const TILE_COLORS = {
  sea: '#0F1B28',
  land: '#2A2D35',
  urbanArea: '#363A43',
  river: '#33587A',
  road: '#5B606B',
  border: '#9A9FAB',
};

export const PAGE_COLORS = {
  sea: TILE_COLORS.sea,
  markerOutline: '#FFFFFF',
  attributionText: '#B4B7C0',
  attributionBackground: '#16171B',
};

export const LABEL_STYLES = {
  major: { font: `13px "${FONT_FAMILY}"`, lineHeight: 16, color: '#F3F3F5', dotRadius: 2.5 },
  minor: { font: `11px "${FONT_FAMILY}"`, lineHeight: 14, color: '#B4B7C0', dotRadius: 1.75 },
};

export function registerLabelFont() {
  if (!GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILY)) {
    throw new Error(`Cannot load the label font from ${FONT_PATH}`);
  }
}
