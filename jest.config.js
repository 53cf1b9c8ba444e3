// Packages that resolve to ES modules, JSX or Flow under the `react-native` export condition.
const UNTRANSPILED_PACKAGES = [
  'react-native(-[^/]+)?',
  '@react-native(-[^/]+)?',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // With an empty transform cache, the first render compiles most of React Native.
  testTimeout: 60_000,
};
