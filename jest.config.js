const publishedUncompiled = [
  '@react-native',
  'react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-redux',
  '@reduxjs',
  'immer',
  'd3-',
  '@notifee',
  'mrz',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: {
    // Screens and languages are loaded with import(), which Jest can't run as it is.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${publishedUncompiled.join('|')}))`,
  ],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 180_000,
};
