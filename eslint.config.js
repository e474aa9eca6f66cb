import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];
const APP_FILES = ['app/index.js', 'app/src/**'];

/** Forbids production code in `files` to import from dev/, tests and `directoryNames`. */
function forbidImports(files, directoryNames = []) {
  const names = ['dev', 'test', ...directoryNames];
  const pattern = {
    regex: `^\\.(.*/)?(${names.join('|')})/`,
    message: `This layer must not import from ${names.join(', ')}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

// Each layer may import only the layers after it. Only the entry point imports platform/.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'runtime',
  'services',
  'data',
  'i18n',
  'rules',
  'theme',
];
const SERVER_LAYERS = ['routes', 'middleware', 'services', 'templates', 'repositories'];

const forbidUpwardImports = (sourceDirectory, layers, otherNames) =>
  layers.map((layer, index) =>
    forbidImports([`${sourceDirectory}/${layer}/**`], [...otherNames, ...layers.slice(0, index)]),
  );

export default defineConfig([
  globalIgnores(['**/build/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/']),
  {
    files: ['**/*.{js,jsx,cjs}'],
    extends: [js.configs.recommended],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error' },
  },
  { ignores: [...APP_FILES, 'packages/**'], languageOptions: { globals: globals.node } },
  {
    files: [...APP_FILES, 'packages/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  // The bundler replaces process.env.EXPO_PUBLIC_* with their values.
  { files: ['app/src/platform/**'], languageOptions: { globals: { process: 'readonly' } } },
  {
    files: ['dev/preview/**'],
    languageOptions: { globals: { ...globals.browser, process: 'readonly' } },
  },
  {
    files: ['app/src/**/*.test.{js,jsx}', 'app/test/**', 'bench/app/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: [...APP_FILES, 'dev/**/*.jsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'app/src/theme/colors.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'formatDate', 'formatNearDate', 'navigation.navigate'] },
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'subtitle', 'text', 'message', 'hint', 'placeholder'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|blue|gr[ae]y)$)/i]',
          message: 'Use a colour from theme/colors.js.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  forbidImports(['packages/**'], ['app', 'server']),
  forbidImports(['server/{src,scripts}/**'], ['app']),
  forbidImports(['app/index.js'], ['server']),
  forbidImports(['app/src/**'], ['server', 'platform']),
  forbidImports(['app/src/platform/**'], ['server', ...APP_LAYERS]),
  ...forbidUpwardImports('app/src', APP_LAYERS, ['server', 'platform']),
  ...forbidUpwardImports('server/src', SERVER_LAYERS, ['app']),
]);
