module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  transform: { '\\.js$': '<rootDir>/integration/transformModule.js' },
  // Most suites start a server with its own database.
  testTimeout: 180_000,
  maxWorkers: '50%',
};
