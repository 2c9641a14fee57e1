/** Runs the screen tests once under the jest-expo preset of `platform`. */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/{acceptance,screens}/**/*.test.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/native-modules.ts',
      '<rootDir>/test/support/console-guard.ts',
    ],
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        },
      ],
    },
    resolver: '<rootDir>/test/support/resolver.js',
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also loads the app, and with an empty cache it compiles the app.
  testTimeout: 120_000,
};
