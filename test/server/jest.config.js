const { nodeProject } = require('../jest/node');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/server/*.test.ts'],
  testTimeout: 90_000,
};
