const { availableParallelism } = require('node:os');

const reactNative = require('@react-native/jest-preset');

const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
});

const onPhone = (platform, testMatch) => ({
  ...reactNative,
  displayName: platform,
  testMatch,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: '<rootDir>/tests/support/resolver.js',
  moduleNameMapper: {
    ...reactNative.moduleNameMapper,
    // Metro reads this package's source, and its worklets have to be compiled from there.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transform: { ...reactNative.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  setupFiles: [...reactNative.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.ts'],
});

const ON_BOTH_PLATFORMS = [
  '<rootDir>/tests/acceptance/**/*.test.ts?(x)',
  '<rootDir>/src/shared/device/**/*.test.ts?(x)',
];

module.exports = {
  // Each worker runs a server, and more than four could use up PostgreSQL's 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    inNode('node', ['<rootDir>/{domain,server}/**/*.test.ts']),
    onPhone('ios', [...ON_BOTH_PLATFORMS, '<rootDir>/{src,tests/app}/**/*.test.ts?(x)']),
    onPhone('android', ON_BOTH_PLATFORMS),
    inNode('browser', ['<rootDir>/tests/browser/**/*.test.ts']),
  ],
};
