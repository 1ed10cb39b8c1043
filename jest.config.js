const mobileConfig = require('./mobile/jest.config');

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/dev/out/', '<rootDir>/backend/dist/'],
  // Jest's resolver misreads the "./*/*" pattern in chrono-node's exports.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        babelrc: false,
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These packages are published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!uuid/|@exodus/bytes/)'],
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/retryOnCi.js'],
    },
    ...mobileConfig.projects,
  ],
};
