const path = require('node:path');

/** Packages that ship only as ES modules, which Jest must transform. */
const esmPackages = [
  '@mapbox',
  'cheap-ruler',
  'd3-[a-z]+',
  'delaunator',
  'flatbush',
  'flatqueue',
  'jose',
  'kdbush',
  'oauth4webapi',
  'openid-client',
  'polylabel',
  'robust-predicates',
  'supercluster',
  'tinyqueue',
  'uuid',
];

/** The base of every suite that needs no React Native. */
const nodeProject = {
  rootDir: path.join(__dirname, '../..'),
  testEnvironment: '<rootDir>/test/jest/timeZone.js',
  modulePathIgnorePatterns: ['<rootDir>/test/.run/', '<rootDir>/apps/[^/]+/dist/'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')})/)`],
};

module.exports = { esmPackages, nodeProject };
