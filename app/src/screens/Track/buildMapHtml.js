import colors from '../../assets/map/colors.json';
import coverage from '../../assets/map/coverage.json';
import leaflet from '../../assets/map/leaflet.json';
import tileUrls from '../../assets/map/tiles.json';

const ATTRIBUTION = 'Natural Earth · GeoNames (CC BY 4.0)';
const TILE_SIZE = 256;
const MARKER_SIZE = 18;

// The map's size on a large phone, in CSS pixels. The initial zoom has tiles for all of it.
const VIEWPORT_WIDTH = 400;
const VIEWPORT_HEIGHT = 220;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const PAGE_STYLE = `
  html, body, #map {
    height: 100%;
    margin: 0;
    background: ${colors.sea};
    -webkit-text-size-adjust: 100%;
    -webkit-user-select: none;
    user-select: none;
  }
  .track-marker::before, .track-marker::after {
    content: '';
    position: absolute;
    border-radius: 50%;
    background: currentColor;
  }
  .track-marker::before { inset: -6px; opacity: 0.28; }
  .track-marker::after { inset: 0; border: 3px solid ${colors.markerOutline}; }
  /* The right padding keeps the text clear of the container's rounded corner. */
  #map .leaflet-control-attribution {
    padding: 2px 20px 2px 8px;
    border-top-left-radius: 8px;
    background: ${colors.attributionBackground};
    color: ${colors.attributionText};
    font: 10px/14px -apple-system, Roboto, Arial, sans-serif;
  }
`;

// A string, because Hermes omits the source from Function.prototype.toString().
const PAGE_SCRIPT = `
  function renderMap({ center, initialZoom, coverage, tileUrls, attribution, markerColor }) {
    const { west, south, east, north } = coverage.panBounds;
    const panBounds = L.latLngBounds([south, west], [north, east]);
    const map = L.map('map', {
      center,
      zoom: initialZoom,
      minZoom: coverage.minZoom,
      maxZoom: coverage.maxZoom,
      maxBounds: panBounds,
      maxBoundsViscosity: 1,
      bounceAtZoomLimits: false,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
    });

    // In a wide viewport, panBounds do not fill the view at coverage.minZoom.
    function updateMinZoom() {
      // getBoundsZoom clamps its result to the current minimum, which is therefore reset first.
      map.setMinZoom(coverage.minZoom);
      map.setMinZoom(map.getBoundsZoom(panBounds, true));
    }
    updateMinZoom();

    // The page has no size while its screen is covered, and gets no resize event when it returns.
    new ResizeObserver(() => {
      map.invalidateSize({ pan: false });
      updateMinZoom();
      map.setView(center, initialZoom, { animate: false });
    }).observe(map.getContainer());

    // One layer per zoom: a missing tile is transparent and exposes the scaled layer below it.
    const BundledTileLayer = L.TileLayer.extend({
      getTileUrl: ({ x, y, z }) => tileUrls[[z, x, y].join('/')] || L.Util.emptyImageUrl,
    });
    for (let zoom = coverage.minZoom; zoom <= coverage.maxZoom; zoom += 1) {
      const layer = new BundledTileLayer('', {
        minZoom: zoom,
        maxNativeZoom: zoom,
        zIndex: zoom,
        // On phones, Leaflet by default adds tiles only after a pan ends.
        updateWhenIdle: false,
        updateInterval: 0,
      }).addTo(map);
      // Leaflet keeps a layer's tiles on screen when a pinch goes below the layer's minZoom.
      map.on('zoom', () => {
        layer.getContainer().hidden = Math.round(map.getZoom()) < zoom;
      });
    }

    const icon = L.divIcon({ className: 'track-marker', iconSize: [${MARKER_SIZE}, ${MARKER_SIZE}] });
    const marker = L.marker(center, { icon, interactive: false, keyboard: false }).addTo(map);
    marker.getElement().style.color = markerColor;

    L.control.attribution({ prefix: false }).addAttribution(attribution).addTo(map);
  }
`;

/** Lists the indices of the tiles under a viewport axis. Both parameters are in CSS pixels. */
function listTileIndices(center, length) {
  const firstIndex = Math.floor((center - length / 2) / TILE_SIZE);
  const lastIndex = Math.floor((center + length / 2) / TILE_SIZE);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function hasViewportTiles({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const columns = listTileIndices((0.5 + lng / 360) * worldSize, VIEWPORT_WIDTH);
  const rows = listTileIndices((0.5 - mercatorY / (2 * Math.PI)) * worldSize, VIEWPORT_HEIGHT);
  return columns.every(x => rows.every(y => `${zoom}/${x}/${y}` in tileUrls));
}

function findInitialZoom(center) {
  let zoom = coverage.maxZoom;
  while (zoom > coverage.minZoom && !hasViewportTiles(center, zoom)) zoom -= 1;
  return zoom;
}

// An unescaped "</script>" in a value would close the script element.
function serializeForScript(value) {
  return JSON.stringify(value).replace(/</g, '\\u003c');
}

/**
 * Returns a self-contained map page for a point that satisfies `isOnMap`.
 * This module imports every tile, so load it lazily and memoize the result.
 */
export function buildMapHtml({ lat, lng, markerColor }) {
  const center = { lat, lng };
  const options = {
    center,
    initialZoom: findInitialZoom(center),
    markerColor,
    attribution: ATTRIBUTION,
    coverage,
    tileUrls,
  };
  return `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
    <style>${leaflet.style}${PAGE_STYLE}</style>
  </head>
  <body>
    <div id="map"></div>
    <script>${leaflet.script}</script>
    <script>${PAGE_SCRIPT}</script>
    <script>renderMap(${serializeForScript(options)});</script>
  </body>
</html>`;
}
