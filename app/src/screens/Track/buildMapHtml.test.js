import { Buffer } from 'node:buffer';
import coverage from '../../assets/map/coverage.json';
import { buildMapHtml } from './buildMapHtml.js';

const MAX_PAGE_BYTES = 3_000_000;
const RIGA_MARKER = { lat: 56.96497, lng: 24.22905, markerColor: 'orange' };
const { west, south, east, north } = coverage.markerBounds;

function getPageOptions(overrides) {
  const html = buildMapHtml({ ...RIGA_MARKER, ...overrides });
  const [, json] = html.match(/<script>renderMap\(([^<]*)\);<\/script>/);
  return JSON.parse(json);
}

describe('buildMapHtml', () => {
  it('centers the map on the point', () => {
    expect(getPageOptions({ lat: 58.4, lng: 24.45 }).center).toEqual({ lat: 58.4, lng: 24.45 });
  });

  it.each([
    ['a point in the Baltic states', 9, { lat: 55.87, lng: 26.52 }],
    ['a listed track in Poland', 9, { lat: 52.42032, lng: 16.80652 }],
    ['a point at the edge of the zoom 9 tiles', 8, { lat: 60.45, lng: 22.27 }],
    ['a point in Sweden', 7, { lat: 57.26, lng: 13.6 }],
    ['the north-west corner of the bounds', 7, { lat: north, lng: west }],
    ['the south-east corner of the bounds', 7, { lat: south, lng: east }],
  ])('opens %s at zoom %i', (_description, expectedZoom, location) => {
    expect(getPageOptions(location).initialZoom).toBe(expectedZoom);
  });

  it('embeds every tile as a WebP data URL', () => {
    const urlPrefixes = Object.values(getPageOptions().tileUrls).map(url => url.split(',')[0]);

    expect(new Set(urlPrefixes)).toEqual(new Set(['data:image/webp;base64']));
  });

  it('credits the data in plain text', () => {
    expect(getPageOptions().attribution).toBe('Natural Earth · GeoNames (CC BY 4.0)');
  });

  it('allows no network source in the Content-Security-Policy', () => {
    const [, policy] = buildMapHtml(RIGA_MARKER).match(/Content-Security-Policy" content="(.*?)"/);
    const sources = policy.split('; ').flatMap(directive => directive.split(' ').slice(1));

    expect(policy).toContain("default-src 'none'");
    expect(new Set(sources)).toEqual(new Set(["'none'", "'unsafe-inline'", 'data:']));
  });

  it('escapes a closing script tag in markerColor', () => {
    expect(getPageOptions({ markerColor: '</script>' }).markerColor).toBe('</script>');
  });

  it('stays under 3 MB', () => {
    expect(Buffer.byteLength(buildMapHtml(RIGA_MARKER))).toBeLessThan(MAX_PAGE_BYTES);
  });
});
