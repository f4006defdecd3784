const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|nativewind|@shopify/flash-list|@exodus))',
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{evidence,services,project}/**/*.test.js'],
      transformIgnorePatterns,
    },
  ],
};
