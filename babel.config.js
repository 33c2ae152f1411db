module.exports = {
    presets: ['module:@react-native/babel-preset'],
    overrides: [
        {
            exclude: (filename) => filename?.includes('node_modules') ?? true,
            plugins: [
                [
                    'module-resolver',
                    { cwd: __dirname, root: ['./src'], alias: { res: './res', dev: './dev', test: './test' } }
                ]
            ]
        }
    ],
    plugins: ['react-native-worklets/plugin']
};
