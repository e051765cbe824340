const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'victory',
  'immer',
  'react-redux',
  '@reduxjs',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/apps', '<rootDir>/dev'],
    // These layers import nothing that differs by platform, so one preset is enough.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['/src/(domain|stores|i18n)/'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // On a cold cache, a worker's first test also transforms the React Native modules that it loads lazily.
  testTimeout: 180_000,
  // Each test file loads its own copy of the app. A worker whose heap reaches 1 GB needs longer to exit than the
  // 500 ms that Jest allows, and is then reported as leaking a handle.
  workerIdleMemoryLimit: '400MB',
};
