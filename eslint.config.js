const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_FILES = ['index.js', '{app,components,constants,hooks,services,store,utils}/**'];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'services/apiSchema.d.ts']),
    expoConfig,
    {
        rules: {
            eqeqeq: 'error',
            'import/no-named-as-default': 'off',
            'no-shadow': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: [...APP_FILES, 'server/src/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { regex: '(^|/)dev/', message: 'Production code must not use dev/.' },
                    ],
                },
            ],
        },
    },
    {
        files: ['server/**', 'e2e/**', 'scripts/**', '**/*.config.js'],
        languageOptions: { globals: globals.node },
        // The plugin's resolver does not read the `exports` field that Node packages use.
        rules: {
            'import/no-unresolved': 'off',
            'react-hooks/rules-of-hooks': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
