module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/rules', '<rootDir>/test/phone'],
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  clearMocks: true,
  // With a cold cache, a file's first test also waits for React Native to be compiled.
  testTimeout: 60_000,
};
