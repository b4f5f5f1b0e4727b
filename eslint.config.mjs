import { readdirSync } from 'node:fs'
import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import typescript from 'typescript-eslint'

const LAYERS = ['app', 'screens', 'features', 'entities', 'shared']
const SLICED_LAYERS = ['screens', 'features', 'entities']
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**']

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
  message: 'Imports point down: app, screens, features, entities, shared.',
}))

const noSiblings = SLICED_LAYERS.flatMap(layer =>
  readdirSync(new URL(`src/${layer}`, import.meta.url)).map(slice => ({
    target: `src/${layer}/${slice}`,
    from: `src/${layer}`,
    except: [slice],
    message: 'A slice never imports a sibling. Join them in the layer above.',
  })),
)

const nothingUnshipped = {
  target: ['src', 'index.js'],
  from: ['dev', 'test', 'bench'],
  message: 'That is not shipped.',
}

const throughIndex = { regex: `^@/(${SLICED_LAYERS.join('|')})/[^/]+/`, message: 'Reach a slice through its index.' }
const notPhone = { regex: '(^|/)phone(/|$)', message: 'Only index.js imports the phone adapters.' }
const notNativeOnly = {
  group: [
    'expo',
    'expo-*',
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    '@react-native-community/netinfo',
    '@react-native-community/datetimepicker',
    ...[
      'bootsplash',
      'calendar-events',
      'fs',
      'get-random-values',
      'image-picker',
      'permissions',
      'share',
      'webview',
      'zip-archive',
    ].map(name => `react-native-${name}`),
  ],
  message: 'Only src/app/phone imports native-only libraries. Use a device port.',
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'dev/dist', '**/.expo', 'test-results', 'playwright-report', 'coverage']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-depth': ['error', 4],
      'max-params': ['error', 3],
      'no-continue': 'error',
      'no-else-return': 'error',
      'no-nested-ternary': 'error',
      'no-void': 'error',
      'no-warning-comments': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'require-await': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { zones: [...downwardOnly, ...noSiblings, nothingUnshipped] }],
      'no-restricted-imports': ['error', { patterns: [throughIndex, notPhone, notNativeOnly] }],
    },
  },
  { files: ['src/app/phone/**'], rules: { 'no-restricted-imports': ['error', { patterns: [throughIndex] }] } },
  { files: ['index.js'], rules: { 'no-restricted-imports': ['error', { patterns: [notNativeOnly] }] } },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
)
