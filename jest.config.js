import { availableParallelism } from 'node:os';

/** Unit tests beside the source, and the server's integration tests. They need nothing but Node. */
export default {
  testEnvironment: 'node',
  roots: ['<rootDir>/contract', '<rootDir>/analysis', '<rootDir>/server'],
  testMatch: ['**/src/**/*.test.ts', '**/analysis/tests/**/*.test.ts', '**/server/tests/integration/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  testTimeout: 300_000,
  // By default Jest leaves one core of two idle, and on a large machine starts an embedded database of 1 GB on each.
  maxWorkers: Math.min(availableParallelism(), 3),
};
