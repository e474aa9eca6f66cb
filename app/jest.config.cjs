const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/app/src', '<rootDir>/app/test'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: {
    '\\.(m?js|jsx|tsx?)$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
