import { readFile } from 'node:fs/promises';

function readPackageFile(specifier) {
  return readFile(new URL(import.meta.resolve(specifier)), 'utf8');
}

export async function readLeaflet() {
  const script = await readPackageFile('leaflet/dist/leaflet.js');
  return {
    license: await readPackageFile('leaflet/LICENSE'),
    // The source map is not bundled, and an attached inspector would request it.
    script: script.replace(/\/\/# sourceMappingURL=.*/, ''),
    style: await readPackageFile('leaflet/dist/leaflet.css'),
  };
}
