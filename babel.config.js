module.exports = (api) => ({
    // The preset would add the worklets plugin without options.
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: [
        // A browser has no UI thread, so it needs no second copy of each worklet as text.
        ['react-native-worklets/plugin', { omitNativeOnlyData: api.caller((caller) => caller?.platform === 'web') }],
    ],
    // Bundles then hold only the parts of Paper that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
});
