// Otherwise jest-expo replaces `fetch` with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@gorhom',
    'react-redux',
    '@reduxjs',
    'immer',
];

const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
        '<rootDir>/tests/**/*.test.{js,jsx}',
        `<rootDir>/tests/**/*.test.${platform}.{js,jsx}`,
    ],
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '<rootDir>/server/benchmark'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/mockNativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
});

module.exports = {
    projects: ['ios', 'android'].map(createProject),
    // The first test of a run also fills Babel's cache.
    testTimeout: 180_000,
};
