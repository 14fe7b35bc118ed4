const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only from itself and the layers before it.
const LAYERS = [
    ['types', 'utils', 'theme', 'i18n'],
    ['dsp'],
    ['catalogue'],
    ['rules'],
    ['services'],
    ['store'],
    ['hooks'],
    ['components'],
    ['screens'],
    ['navigation'],
];
const folders = (names) => names.map((name) => `./src/${name}`);
const zones = LAYERS.slice(0, -1).map((layer, index) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(index + 1).flat()),
}));
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
    { ignores: ['dist', 'dist-*', 'android', '.cache', '.expo', 'public/generated', 'test-results'] },
    expo,
    { files: ['*.js', 'scripts/**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones }],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: [...TESTS, 'src/services/**'],
        rules: { 'no-restricted-imports': ['error', { paths: ['system-audio'] }] },
    },
    {
        files: ['src/{dsp,catalogue,rules}/**/*.ts'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['react*', 'expo*', '@react*', 'zustand*', 'system-audio'] },
            ],
            'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the time in.' }],
        },
    },
]);
