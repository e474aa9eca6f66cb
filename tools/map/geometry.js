export const TILE_SIZE = 256;

/** Returns Web Mercator coordinates in CSS pixels, with the origin at the north-west corner. */
export function projectLocation({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (0.5 + lng / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function projectBounds({ west, south, east, north }, zoom) {
  const topLeft = projectLocation({ lat: north, lng: west }, zoom);
  const bottomRight = projectLocation({ lat: south, lng: east }, zoom);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

export function createCenteredBox({ x, y }, width, height = width) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function padBox({ left, top, right, bottom }, padding) {
  return {
    left: left - padding,
    top: top - padding,
    right: right + padding,
    bottom: bottom + padding,
  };
}

export function mergeBoxes(first, second) {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function getBoundingBox(points) {
  return points.map(point => createCenteredBox(point, 0)).reduce(mergeBoxes);
}

export function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
