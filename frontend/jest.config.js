const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/testing/native-mocks.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
