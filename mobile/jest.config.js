const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Plain Node, because jest-expo's stand-ins for fetch and crypto return nothing.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: sourceAlias,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      moduleNameMapper: sourceAlias,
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
