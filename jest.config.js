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

const coverageFloors = {
  './packages/domain/src/': { lines: 97, branches: 88 },
  './apps/mobile/src/application/': { lines: 97, branches: 88 },
  './apps/mobile/src/sync/': { lines: 95, branches: 85 },
  // Its Firebase and OIDC adapters run under `test:server`, which is not counted here.
  './apps/functions/src/': { lines: 80, branches: 70 },
};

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
      // Babel and SWC number a file's statements differently, so their counts cannot be merged.
      coveragePathIgnorePatterns: ['.*'],
      resolver: 'react-native-worklets/jest/resolver',
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      setupFiles: ['<rootDir>/test/jest/nativeSetup.js'],
      testMatch: ['<rootDir>/apps/**/__tests__/**/*.test.tsx', `${platformTests}**/*.test.ts`],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    },
  ],
  testTimeout: 60_000,
  collectCoverageFrom: [
    ...Object.keys(coverageFloors).map((folder) => `${folder.slice(2)}**/*.ts`),
    '!**/__tests__/**',
  ],
  coverageThreshold: { global: {}, ...coverageFloors },
  coverageReporters: ['text-summary', 'lcov'],
};
