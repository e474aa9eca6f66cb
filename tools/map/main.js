import { mkdir, writeFile } from 'node:fs/promises';
import { MARKER_BOUNDS, MAX_ZOOM, MIN_ZOOM, PAN_BOUNDS, ZOOM_LEVELS } from './coverage.js';
import { layOutLabels } from './labels.js';
import { projectLayers, readLayers } from './layers.js';
import { readLeaflet } from './readLeaflet.js';
import { renderTile } from './renderTile.js';
import { PAGE_COLORS, registerLabelFont } from './style.js';
import { listLevelTiles } from './tileGrid.js';

const OUTPUT_DIRECTORY = new URL('../../app/src/assets/map/', import.meta.url);

async function renderTiles(layers) {
  const tileKeys = new Set(ZOOM_LEVELS.flatMap(listLevelTiles).map(tile => tile.key));
  const tileUrls = {};
  for (const level of ZOOM_LEVELS) {
    const tiles = listLevelTiles(level);
    const projectedLayers = projectLayers(layers, level.zoom);
    const labels = layOutLabels(level, tileKeys);
    for (const tile of tiles) {
      tileUrls[tile.key] = await renderTile(tile, projectedLayers, labels);
    }
    console.log(`Zoom ${level.zoom}: ${tiles.length} tiles, ${labels.length} labels`);
  }
  return tileUrls;
}

async function writeAsset(fileName, value) {
  const json = `${JSON.stringify(value, null, 2)}\n`;
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), json);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}

const [shapefileDirectory] = process.argv.slice(2);
if (!shapefileDirectory) {
  console.error('Usage: npm run generate -- SHAPEFILE_DIRECTORY');
  process.exit(1);
}

registerLabelFont();
const layers = await readLayers(shapefileDirectory);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeAsset('tiles.json', await renderTiles(layers));
await writeAsset('leaflet.json', await readLeaflet());
await writeAsset('colors.json', PAGE_COLORS);
await writeAsset('coverage.json', {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  markerBounds: MARKER_BOUNDS,
  panBounds: PAN_BOUNDS,
});
