const { availableParallelism } = require('node:os');

// Ahead of UTC, where a date read through toISOString() comes out a day early.
process.env.TZ = 'Australia/Sydney';

// Packages that ship only as ES modules or as React Native source.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/device/index.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': ['<rootDir>/test/transform/scripts.js', { platform }],
    '\\.css$': ['<rootDir>/test/transform/styles.js', { platform }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 300_000,
};
