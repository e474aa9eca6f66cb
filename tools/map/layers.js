import path from 'node:path';
import { read as readShapefile } from 'shapefile';
import { getBoundingBox, projectLocation } from './geometry.js';
import { TILE_COLORS } from './style.js';

// In drawing order. Lakes follow rivers to hide the centerlines that cross them.
const LAYER_DEFINITIONS = [
  { file: 'physical/ne_10m_land.shp', fill: TILE_COLORS.land },
  { file: 'cultural/ne_10m_urban_areas.shp', fill: TILE_COLORS.urbanArea, minZoom: 7 },
  {
    file: 'physical/ne_10m_rivers_lake_centerlines.shp',
    stroke: { color: TILE_COLORS.river, width: 1.4 },
    minZoom: 6,
  },
  { file: 'physical/ne_10m_lakes.shp', fill: TILE_COLORS.sea },
  {
    file: 'cultural/ne_10m_roads.shp',
    stroke: { color: TILE_COLORS.road, width: 0.9 },
    minZoom: 7,
  },
  {
    file: 'cultural/ne_10m_admin_0_boundary_lines_land.shp',
    stroke: { color: TILE_COLORS.border, width: 0.9, dash: [4, 3] },
  },
];

/** Returns one array of coordinate paths per shape: a polygon's rings, or a single line. */
function splitGeometry({ type, coordinates }) {
  switch (type) {
    case 'LineString':
      return [[coordinates]];
    case 'MultiLineString':
      return coordinates.map(line => [line]);
    case 'Polygon':
      return [coordinates];
    case 'MultiPolygon':
      return coordinates;
    default:
      throw new Error(`Geometry type must be a line or a polygon, received ${type}`);
  }
}

// The roads shapefile includes ferry routes, which would appear as roads across the sea.
function isFerryRoute({ properties }) {
  return properties.featurecla?.startsWith('Ferry');
}

async function readShapes(filePath) {
  const { features } = await readShapefile(filePath);
  return features
    .filter(feature => feature.geometry && !isFerryRoute(feature))
    .flatMap(feature => splitGeometry(feature.geometry));
}

export function readLayers(shapefileDirectory) {
  return Promise.all(
    LAYER_DEFINITIONS.map(async definition => ({
      ...definition,
      shapes: await readShapes(path.join(shapefileDirectory, definition.file)),
    })),
  );
}

function projectShape(shape, zoom) {
  const paths = shape.map(coordinates =>
    coordinates.map(([lng, lat]) => projectLocation({ lat, lng }, zoom)),
  );
  return { paths, box: getBoundingBox(paths.flat()) };
}

export function projectLayers(layers, zoom) {
  return layers
    .filter(({ minZoom = 0 }) => zoom >= minZoom)
    .map(layer => ({ ...layer, shapes: layer.shapes.map(shape => projectShape(shape, zoom)) }));
}
