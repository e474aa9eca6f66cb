import coverage from '../assets/map/coverage.json';
import { isOnMap } from './mapCoverage.js';

describe('isOnMap', () => {
  it.each([
    ['Biķernieki', 56.96497, 24.22905],
    ['Poznań', 52.42032, 16.80652],
    ['Kemora', 63.42024, 23.98305],
  ])('returns true for %s', (_name, lat, lng) => {
    expect(isOnMap({ lat, lng })).toBe(true);
  });

  it.each([
    ['north', 69, 24],
    ['south', 44, 24],
    ['west', 57, 6],
    ['east', 57, 37],
  ])('returns false for a point %s of the bounds', (_direction, lat, lng) => {
    expect(isOnMap({ lat, lng })).toBe(false);
  });

  it('returns true on the boundary', () => {
    const { south, east } = coverage.markerBounds;

    expect(isOnMap({ lat: south, lng: east })).toBe(true);
  });

  it('returns false when the coordinates are null', () => {
    expect(isOnMap({ lat: null, lng: null })).toBe(false);
  });
});
