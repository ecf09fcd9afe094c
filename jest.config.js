const { esmPackages, nodeProject } = require('./test/jest/node');

const untranspiledPackages = [
  ...esmPackages,
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@sentry',
  '@shopify',
  'react-error-boundary',
];

const platformTests = '<rootDir>/apps/mobile/src/platform/';

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/(apps|packages|dev)/**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [platformTests],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      setupFiles: ['<rootDir>/test/jest/nativeSetup.js'],
      testMatch: ['<rootDir>/apps/**/__tests__/**/*.test.tsx', `${platformTests}**/*.test.ts`],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    },
  ],
  testTimeout: 30_000,
};
