const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

// Jest loads CommonJS, so the packages that ship only ES modules go through Babel.
const ES_MODULES = 'any-ascii';
const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Plain Node, because jest-expo's stand-ins for fetch and crypto return nothing.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: sourceAlias,
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      moduleNameMapper: sourceAlias,
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('/node_modules/', `/node_modules/(?!${ES_MODULES})`),
      ),
      fakeTimers: { enableGlobally: true },
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/native-libraries.ts'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'metro',
              platform: 'ios',
              supportsReactCompiler: true,
            },
          },
        ],
      },
    },
  ],
};
