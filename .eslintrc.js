const TEST_FILES = ['**/__tests__/**', '**/*-test.js'];
const HERMES_MESSAGE = 'Hermes in React Native 0.86 does not implement this API.';

const STAND_IN_IMPORTS = { group: ['/dev/*', '/test/*', '../**/dev/*', '../**/test/*'] };
const REACT_IMPORTS = { group: ['react', 'react-native', 'react-native-*', 'zustand', 'i18next', 'react-i18next'] };
const ICON_BARREL = { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name> instead.' };

/** Returns an override that forbids `directory` to import from `forbiddenLayers`. */
function restrictLayer(directory, forbiddenLayers, extraPatterns = []) {
    const group = forbiddenLayers.flatMap((layer) => [`/${layer}/*`, `../**/${layer}/*`]);
    const patterns = [STAND_IN_IMPORTS, { group, message: 'Imports point down the layers.' }, ...extraPatterns];
    return {
        files: [`src/${directory}/**`],
        excludedFiles: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }] }
    };
}

module.exports = {
    root: true,
    extends: ['@react-native'],
    env: { es2022: true },
    globals: { atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
    ignorePatterns: ['/android/', '/ios/', '/build/', '/coverage/', '!.eslintrc.js'],
    rules: {
        curly: 'off',
        'no-bitwise': 'off',
        'no-undef': 'error',
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        'prefer-const': 'error',
        'react-native/no-color-literals': 'error'
    },
    overrides: [
        {
            files: ['src/**', 'res/**', 'modules/**', 'App.js', 'index.js'],
            excludedFiles: [...TEST_FILES, 'dev/**', 'test/**', 'bench/**', 'scripts/**'],
            rules: {
                'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns: [STAND_IN_IMPORTS] }],
                'no-restricted-globals': [
                    'error',
                    ...['TextDecoder', 'structuredClone', 'WebAssembly', 'Buffer'].map((name) => ({
                        name,
                        message: HERMES_MESSAGE
                    })),
                    ...['window', 'document', 'navigator', 'localStorage', 'indexedDB', 'process', '__DEV__']
                ],
                'no-restricted-properties': [
                    'error',
                    { property: 'toSorted', message: HERMES_MESSAGE },
                    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
                    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
                    { object: 'Uint8Array', property: 'fromBase64', message: HERMES_MESSAGE }
                ]
            }
        },
        restrictLayer('Interface', ['Data', 'Rendering', 'Platform']),
        restrictLayer('Managers', ['Interface', 'App', 'Platform']),
        restrictLayer('Data', ['Interface', 'App', 'Managers', 'Rendering', 'Platform']),
        restrictLayer('Rendering', ['Interface', 'App', 'Managers', 'Data', 'Platform']),
        restrictLayer('Platform', ['Interface', 'App', 'Managers', 'Data', 'Rendering']),
        restrictLayer('Domain', ['Interface', 'App', 'Managers', 'Data', 'Rendering', 'Platform'], [REACT_IMPORTS]),
        {
            files: ['src/Interface/**'],
            excludedFiles: TEST_FILES,
            rules: { 'react/jsx-no-literals': 'error' }
        },
        { files: ['dev/**', 'test/**', 'scripts/**', 'bench/**', ...TEST_FILES], env: { node: true, browser: true } },
        { files: ['*.config.js', '.eslintrc.js'], env: { node: true } },
        {
            files: ['test/**', ...TEST_FILES],
            env: { jest: true },
            rules: {
                'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect*', 'fc.assert'] }]
            }
        }
    ]
};
