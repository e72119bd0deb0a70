const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  fakeTimers: { enableGlobally: true },
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
