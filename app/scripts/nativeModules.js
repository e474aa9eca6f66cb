import path from 'node:path';
import { runPackageScript } from './packageScripts.js';
import { APP_DIRECTORY, BUILD_DIRECTORY } from './paths.js';

function runAutolinking(command, platform) {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--platform', platform, '--json']),
  );
}

function joinNames(packages) {
  return packages.map(({ name }) => name).join(', ');
}

/** Returns the number of native packages that autolinking adds to the project for `platform`. */
export function checkAutolinking(platform) {
  // `verify` exits with 0 when it finds duplicates.
  const { dependencies, duplicates } = runAutolinking('verify', platform);
  if (duplicates.length > 0) {
    throw new Error(`Native packages are installed more than once: ${joinNames(duplicates)}`);
  }

  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName),
  ]);
  const unlinkedPackages = dependencies.filter(
    ({ name }) => name !== 'react-native' && !linkedNames.has(name),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Native packages are not linked on ${platform}: ${joinNames(unlinkedPackages)}`,
    );
  }
  return linkedNames.size;
}

export function runCodegen(platform) {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', APP_DIRECTORY],
    ...['--targetPlatform', platform],
    ...['--outputPath', path.join(BUILD_DIRECTORY, platform, 'codegen')],
  ]);
}
