const IGNORED = ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/.cache/'];

// Logic runs on plain Node. Files with JSX run as the Android build, with Android's module resolution.
module.exports = {
    projects: [
        {
            displayName: 'logic',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: IGNORED,
            transformIgnorePatterns: ['/node_modules/(?!(nanoid|expo)/)'],
            // Looking these up through the sandbox makes the signal tests many times slower.
            sandboxInjectedGlobals: ['Math', 'Symbol', 'Array', 'Object', 'Float64Array'],
        },
        {
            displayName: 'android',
            preset: 'jest-expo/android',
            testMatch: ['**/*.test.tsx'],
            testPathIgnorePatterns: IGNORED,
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            moduleNameMapper: {
                '^react-native-gesture-handler/ReanimatedSwipeable$':
                    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
            },
            transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|nanoid))'],
        },
    ],
    testTimeout: 120000,
};
