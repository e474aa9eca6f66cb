import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertNoDevSources } from './devSources.js';
import { checkAutolinking, runCodegen } from './nativeModules.js';
import { BUILD_DIRECTORY } from './paths.js';
import { buildReleaseBundle, compileBytecode } from './releaseBundle.js';

const PLACEHOLDER_API_URL = 'https://amberlap.example';
const BYTES_PER_MEGABYTE = 1_000_000;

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
  console.log(`${platform}: ${(size / BYTES_PER_MEGABYTE).toFixed(2)} MB of Hermes bytecode`);
}
