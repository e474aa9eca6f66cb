import coverage from '../assets/map/coverage.json';

export function isOnMap({ lat, lng }) {
  const { west, south, east, north } = coverage.markerBounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
