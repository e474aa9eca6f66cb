import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
