const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|nativewind|@shopify/flash-list|@exodus|entities|franc-min|trigram-utils|n-gram|collapse-white-space))',
];

module.exports = {
  // A screen test's first render compiles React Native, which takes long on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{document,evidence,services,project}/**/*.test.js',
      ],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/app/**/*.test.js'],
      transform: { '\\.css$': '<rootDir>/test/support/native/cssTransform.js' },
      transformIgnorePatterns,
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/support/native/libraryMocks.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/native/setUp.js'],
    },
  ],
};
