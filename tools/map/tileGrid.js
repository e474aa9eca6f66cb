import { TRACK_LOCATIONS } from './coverage.js';
import { TILE_SIZE, createCenteredBox, projectBounds, projectLocation } from './geometry.js';

// In CSS pixels. Must contain the viewport in buildMapHtml.js, or a track opens at a lower zoom.
const TRACK_AREA_WIDTH = 420;
const TRACK_AREA_HEIGHT = 280;

/** Lists the tiles at `tileZoom` that overlap `box`, which is in pixels at `boxZoom`. */
export function listTilesInBox(box, boxZoom, tileZoom = boxZoom) {
  const getTileIndex = pixel => Math.floor((pixel * 2 ** (tileZoom - boxZoom)) / TILE_SIZE);
  const tiles = [];
  for (let x = getTileIndex(box.left); x <= getTileIndex(box.right); x += 1) {
    for (let y = getTileIndex(box.top); y <= getTileIndex(box.bottom); y += 1) {
      tiles.push({ key: `${tileZoom}/${x}/${y}`, x, y });
    }
  }
  return tiles;
}

export function listLevelTiles({ zoom, bounds }) {
  const trackBoxes = TRACK_LOCATIONS.map(location =>
    createCenteredBox(projectLocation(location, zoom), TRACK_AREA_WIDTH, TRACK_AREA_HEIGHT),
  );
  const tiles = [projectBounds(bounds, zoom), ...trackBoxes].flatMap(box =>
    listTilesInBox(box, zoom),
  );
  const tilesByKey = new Map(tiles.map(tile => [tile.key, tile]));
  return [...tilesByKey.values()];
}

export function getTileBox({ x, y }) {
  const left = x * TILE_SIZE;
  const top = y * TILE_SIZE;
  return { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
}
