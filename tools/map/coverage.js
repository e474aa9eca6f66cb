export const MIN_ZOOM = 5;
export const MAX_ZOOM = 9;

export const PAN_BOUNDS = { west: 8.5, south: 48.95, east: 33.7, north: 66.5 };

// Inset from PAN_BOUNDS by half a viewport at zoom 7, so that every marker can be centered.
export const MARKER_BOUNDS = { west: 10.7, south: 49.8, east: 31.5, north: 66 };

// Leaflet does not enforce PAN_BOUNDS during a pinch, so MIN_ZOOM has tiles beyond them.
export const OVERVIEW_BOUNDS = { west: 0.1, south: 41, east: 44.9, north: 70.6 };

const BALTIC_BOUNDS = { west: 20.5, south: 53.8, east: 28.8, north: 59.8 };

export const ZOOM_LEVELS = [
  {
    zoom: MIN_ZOOM,
    bounds: OVERVIEW_BOUNDS,
    minPopulation: 120_000,
    majorPopulation: 1_000_000,
    labelSpacing: 16,
  },
  {
    zoom: 6,
    bounds: PAN_BOUNDS,
    minPopulation: 40_000,
    majorPopulation: 300_000,
    labelSpacing: 22,
  },
  {
    zoom: 7,
    bounds: PAN_BOUNDS,
    minPopulation: 15_000,
    majorPopulation: 100_000,
    labelSpacing: 26,
  },
  {
    zoom: 8,
    bounds: BALTIC_BOUNDS,
    minPopulation: 3_000,
    majorPopulation: 30_000,
    labelSpacing: 14,
  },
  {
    zoom: MAX_ZOOM,
    bounds: BALTIC_BOUNDS,
    minPopulation: 0,
    majorPopulation: 15_000,
    labelSpacing: 10,
  },
];

// Each location gets tiles at every zoom, and no label is drawn under its marker.
export const TRACK_LOCATIONS = [
  { name: 'Biķernieku trase', lat: 56.96497, lng: 24.22905 },
  { name: 'Kandavas kartodroms', lat: 57.03162, lng: 22.79511 },
  { name: 'Nemuno žiedas', lat: 54.91576, lng: 23.70382 },
  { name: 'Porsche Ring', lat: 58.40233, lng: 24.44782 },
  { name: 'Aravete kardirada', lat: 59.12431, lng: 25.74604 },
  { name: 'Tor Poznań', lat: 52.42032, lng: 16.80652 },
  { name: 'Alastaro Circuit', lat: 60.97616, lng: 22.65811 },
  { name: 'Botniaring', lat: 62.62445, lng: 22.01525 },
  { name: 'KymiRing', lat: 60.88195, lng: 26.48501 },
  { name: 'Motopark Raceway', lat: 62.05765, lng: 27.56001 },
  { name: 'Kemoran moottorirata', lat: 63.42024, lng: 23.98305 },
];
