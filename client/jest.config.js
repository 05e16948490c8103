const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist)/'],
  // The preset picks uuid's ES modules, which it does not transform.
  moduleNameMapper: { '^uuid$': require.resolve('uuid') },
  resolver: '<rootDir>/testing/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeSide.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.js'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
