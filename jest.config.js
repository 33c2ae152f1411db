const ES_MODULE_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@shopify',
    'double-metaphone',
    'lucide-react-native',
    'p-limit',
    'standard-navigation',
    'yocto-queue'
];

const sharedConfig = {
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    modulePathIgnorePatterns: ['<rootDir>/build/']
};

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            ...sharedConfig,
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/**/*-test.js'],
            testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/Interface/', '<rootDir>/test/e2e/']
        },
        {
            ...sharedConfig,
            displayName: 'interface',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            testMatch: ['<rootDir>/src/Interface/**/*-test.js'],
            setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js']
        }
    ]
};
