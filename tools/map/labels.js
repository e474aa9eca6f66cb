import { createCanvas } from '@napi-rs/canvas';
import { OVERVIEW_BOUNDS, TRACK_LOCATIONS, ZOOM_LEVELS } from './coverage.js';
import { createCenteredBox, hasOverlap, mergeBoxes, padBox, projectLocation } from './geometry.js';
import { LABEL_STYLES } from './style.js';
import { listTilesInBox } from './tileGrid.js';
import { listTowns } from './towns.js';

const MARKER_SIZE = 18;
// Distances from dot to text. The larger one is for a town that lies under a marker.
const TEXT_OFFSETS = [4, 12];

const measurementContext = createCanvas(1, 1).getContext('2d');

/** Lists a town's possible labels in order of preference: below, above, right, left. */
function listCandidates(town, { zoom, majorPopulation }) {
  const isMajor = town.isCapital || town.population >= majorPopulation;
  const style = isMajor ? LABEL_STYLES.major : LABEL_STYLES.minor;
  measurementContext.font = style.font;
  const textWidth = measurementContext.measureText(town.name).width;
  const dotCenter = projectLocation(town, zoom);
  const dotBox = createCenteredBox(dotCenter, 2 * style.dotRadius);
  const { x, y } = dotCenter;

  const textCenters = TEXT_OFFSETS.flatMap(offset => [
    { x, y: y + offset + style.lineHeight / 2 },
    { x, y: y - offset - style.lineHeight / 2 },
    { x: x + offset + style.dotRadius + textWidth / 2, y },
    { x: x - offset - style.dotRadius - textWidth / 2, y },
  ]);
  return textCenters.map(textCenter => {
    const textBox = createCenteredBox(textCenter, textWidth, style.lineHeight);
    return {
      text: town.name,
      style,
      dotCenter,
      textCenter,
      textBox,
      box: mergeBoxes(dotBox, textBox),
    };
  });
}

// The page stacks the zoom levels, so a label is clipped both where its own level ends and
// where a higher level covers only a part of it.
function isClipped(box, zoom, tileKeys) {
  return ZOOM_LEVELS.filter(level => level.zoom >= zoom).some(level => {
    const tiles = listTilesInBox(box, zoom, level.zoom);
    const existingCount = tiles.filter(tile => tileKeys.has(tile.key)).length;
    return existingCount > 0 && existingCount < tiles.length;
  });
}

/** Lays out a whole zoom level at once, so that adjacent tiles draw matching parts of a label. */
export function layOutLabels(level, tileKeys) {
  const { zoom, minPopulation, labelSpacing } = level;
  const markerBoxes = TRACK_LOCATIONS.map(location =>
    createCenteredBox(projectLocation(location, zoom), MARKER_SIZE),
  );
  const labels = [];

  function isValidCandidate({ box, textBox }) {
    const paddedBox = padBox(box, labelSpacing);
    return (
      listTilesInBox(box, zoom).some(tile => tileKeys.has(tile.key)) &&
      !isClipped(box, zoom, tileKeys) &&
      !markerBoxes.some(markerBox => hasOverlap(markerBox, textBox)) &&
      !labels.some(label => hasOverlap(label.box, paddedBox))
    );
  }

  for (const town of listTowns({ bounds: OVERVIEW_BOUNDS, minPopulation })) {
    const label = listCandidates(town, level).find(isValidCandidate);
    if (label) labels.push(label);
  }
  return labels;
}
