const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/testing/seed-properties.ts'],
};

const devices = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/lib/device/**/*.test.ts'],
  // With the React Compiler, as in the phone's bundle.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|@?expo.*|.*-navigation|react-redux|@reduxjs|immer)/)',
  ],
});

const screens = (platform) => ({
  ...devices(platform),
  displayName: `${platform}-screens`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/testing/native-modules.tsx'],
});

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/device/'],
    },
    ...['ios', 'android'].flatMap((platform) => [devices(platform), screens(platform)]),
  ],
  // Only for a test that hangs. Speed is the benchmark's business.
  testTimeout: 180_000,
};
