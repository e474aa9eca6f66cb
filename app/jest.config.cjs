const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@openspacelabs',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'expo',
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
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/app/test/setup.js'],
  testTimeout: 90_000,
  transform: {
    '\\.(m?js|jsx|tsx?)$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
