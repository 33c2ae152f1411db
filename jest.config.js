const ES_MODULE_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@dr.pogodin',
    '@mhpdev',
    '@react-native[^/]*',
    '@react-navigation',
    '@sayem314',
    '@shopify',
    'lucide-react-native',
    'p-limit',
    'standard-navigation',
    'yocto-queue'
];

const ENTRY_POINT_TEST = '<rootDir>/__tests__/index-test.js';

const sharedConfig = {
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    // A global lookup is slow in Jest's sandbox, and the pixel loops read Math at every step.
    sandboxInjectedGlobals: ['Math'],
    modulePathIgnorePatterns: ['<rootDir>/build/']
};

module.exports = {
    testTimeout: 120000,
    maxWorkers: '100%',
    projects: [
        {
            ...sharedConfig,
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/**/*-test.js'],
            testPathIgnorePatterns: [
                '/node_modules/',
                '<rootDir>/src/Interface/',
                '<rootDir>/test/e2e/',
                ENTRY_POINT_TEST
            ]
        },
        {
            ...sharedConfig,
            displayName: 'interface',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            testMatch: ['<rootDir>/src/Interface/**/*-test.js', ENTRY_POINT_TEST],
            setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js']
        }
    ]
};
