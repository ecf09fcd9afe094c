const { nodeProject } = require('../jest/node');

module.exports = { ...nodeProject, testMatch: ['<rootDir>/test/sim/*.test.ts'] };
