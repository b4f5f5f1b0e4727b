const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testEnvironment: '<rootDir>/test/environment.js',
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|nanoid|stemmer|standard-navigation))',
  ],
}

module.exports = {
  testTimeout: 60_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.min(3, require('node:os').availableParallelism()),
  projects: [
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
    },
    ...['ios', 'android'].map(platform => ({
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/phone/setup.js'],
      testMatch: ['<rootDir>/test/phone/*.test.js'],
    })),
  ],
}
