import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertNoDevSources } from './devSources.js';
import { checkAutolinking, runCodegen } from './nativeModules.js';
import { BUILD_DIRECTORY } from './paths.js';
import { buildReleaseBundle, compileBytecode } from './releaseBundle.js';

const PLACEHOLDER_API_URL = 'https://amberlap.example';
const MAP_TILES_URL = new URL('../src/assets/map/tiles.json', import.meta.url);

const formatMegabytes = byteCount => `${(byteCount / 1_000_000).toFixed(2)} MB`;

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? PLACEHOLDER_API_URL;
console.log(`API URL: ${apiUrl}`);

for (const platform of ['ios', 'android']) {
  rmSync(path.join(BUILD_DIRECTORY, platform), { recursive: true, force: true });

  const packageCount = checkAutolinking(platform);
  runCodegen(platform);
  console.log(`${platform}: ${packageCount} native packages linked, codegen passed`);

  const { bundleFile, sourceMap } = buildReleaseBundle(platform, apiUrl);
  assertNoDevSources(sourceMap);
  console.log(`${platform}: ${sourceMap.sources.length} modules bundled, none from dev/`);

  const { size } = statSync(compileBytecode(bundleFile));
  // The tiles are ASCII strings, which have the same size in bytecode.
  const sizeWithoutMap = size - statSync(MAP_TILES_URL).size;
  console.log(
    `${platform}: ${formatMegabytes(size)} of Hermes bytecode, ${formatMegabytes(sizeWithoutMap)} without the map tiles`,
  );
}
