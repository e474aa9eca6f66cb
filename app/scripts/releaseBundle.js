import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from './paths.js';
import { resolvePackageFile, runPackageScript } from './packageScripts.js';

const HERMESC_FILES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs the bundling command of the Xcode and Gradle release builds. */
export function buildReleaseBundle(platform, apiUrl) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundleFile = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapFile = `${bundleFile}.map`;

  mkdirSync(outputDirectory, { recursive: true });
  runPackageScript(
    'expo/bin/cli',
    [
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--bundle-output', bundleFile],
      ...['--sourcemap-output', sourceMapFile],
      ...['--assets-dest', outputDirectory],
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  return { bundleFile, sourceMap: JSON.parse(readFileSync(sourceMapFile, 'utf8')) };
}

export function compileBytecode(bundleFile) {
  const hermesc = resolvePackageFile(`hermes-compiler/hermesc/${HERMESC_FILES[process.platform]}`);
  const bytecodeFile = path.join(path.dirname(bundleFile), 'main.hbc');

  execFileSync(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return bytecodeFile;
}
