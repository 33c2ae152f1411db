const { mergeConfig } = require('@react-native/metro-config');
const { availableParallelism } = require('node:os');

const phoneConfig = require('../metro.config');

/** The browser's renderer. No other module is mapped: stand-ins are handed in by dev/index.js. */
const RENDERER_MODULES = {
    'react-native': 'react-native-web',
    'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry'
};

function resolveBrowserModule(context, moduleName, platform) {
    const browserContext = { ...context, preferNativePlatform: false };
    return context.resolveRequest(browserContext, RENDERER_MODULES[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(phoneConfig, {
    maxWorkers: availableParallelism(),
    watchFolders: [phoneConfig.projectRoot],
    reporter: { update: ({ type, error }) => type === 'bundling_error' && console.error(error.message) },
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: resolveBrowserModule
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' }
});
