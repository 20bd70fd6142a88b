const ES_MODULE_PACKAGES = [
    '(jest-)?react-native.*', '@react-native.*', 'expo.*', '@expo.*', '@react-navigation', '@shopify',
    'i18n-js', 'make-plural', 'geolib', 'color.*', 'p-queue', 'p-timeout', 'nanoid',
];

module.exports = {
    preset: 'jest-expo/ios',
    testMatch: [ '<rootDir>/tests/**/*.test.js' ],
    testEnvironment: '<rootDir>/tests/support/Environment.js',
    globalSetup: '<rootDir>/tests/support/buildWidgetRuntime.js',
    setupFilesAfterEnv: [ '<rootDir>/tests/support/setUpJest.js' ],
    transformIgnorePatterns: [ `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)` ],
    modulePathIgnorePatterns: [ '<rootDir>/dist/' ],

    // The first render in each file also compiles the app.
    testTimeout: 180000,
};
