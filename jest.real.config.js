import { nodeProject } from './jest.config.js';

if (!process.env.REAL_DATA_DIR) {
  throw new Error('Set REAL_DATA_DIR to the folder that holds the real data.');
}

export default {
  ...nodeProject,
  testTimeout: 300_000,
  roots: ['core', 'server', 'dev'],
  testMatch: ['**/*.real.test.js'],
};
