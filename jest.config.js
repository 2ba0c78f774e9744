const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/testing/seed-properties.ts'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/lib/device/**/*.test.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|@?expo.*|@react-navigation|react-redux|@reduxjs|immer)/)',
  ],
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
    phone('ios'),
    phone('android'),
  ],
};
