const path = require('node:path');

// These packages ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'immer',
  'react-redux',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
  'uuid',
  'standard-navigation',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/[a-z]+/dist/'],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/support/globalTeardown.mjs',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{core,server,dev,test}/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      ...sharedConfig,
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/mobile/__tests__/support/setup.ts'],
      testMatch: ['<rootDir>/mobile/**/*.test.{ts,tsx}'],
      transform: {
        '^.+\\.(js|ts|tsx)$': [
          'babel-jest',
          { configFile: path.join(__dirname, 'mobile/babel.config.js') },
        ],
      },
    },
  ],
};
