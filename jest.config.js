function projectFor(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    configFile: false,
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/setup.js',
    ],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babel] },
    // Too many packages ship as ES modules to list them.
    transformIgnorePatterns: [
      '/node_modules/(@babel|react|react-test-renderer|lodash|jest[^/]*(?<!-expo))/',
      // Jest loads this outside its sandbox, where transforming it would set Babel on its own plugins.
      '/node_modules/jest-expo/src/snapshot/',
    ],
    clearMocks: true,
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
};
