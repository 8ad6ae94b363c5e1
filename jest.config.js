import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, { watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/tests/mobile'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/mobile/support/test-environment.mjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/mobile/support/native-mocks.ts',
      '<rootDir>/tests/mobile/support/render-overhead.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest has no working XMLHttpRequest, so requests go through Node's HTTP client.
      '^axios$': 'axios/dist/node/axios.cjs',
      // The package's `react-native` entry, which Metro uses and Jest ignores.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    // @noble ships ES modules, and @gorhom has worklets that Babel must compile.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@noble|@gorhom|'),
    ),
    transform: {
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
