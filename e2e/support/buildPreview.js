import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../../dev/expoCli.js';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/build', import.meta.url));

export default async function buildPreview() {
  const bundler = spawnExpo('dev', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_DIRECTORY,
  ]);
  const [exitCode] = await once(bundler, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
