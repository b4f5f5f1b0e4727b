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

const slicesOf = layer => readdirSync(new URL(`src/${layer}`, import.meta.url))

const noSiblings = SLICED_LAYERS.flatMap(layer =>
  slicesOf(layer).map(slice => ({
    target: `src/${layer}/${slice}`,
    from: `src/${layer}`,
    // The one way across: `@x/<slice>` holds what a sibling offers to that slice alone.
    except: [slice, ...slicesOf(layer).map(sibling => `${sibling}/@x/${slice}.ts`)],
    message: 'A slice never imports a sibling. Join them in the layer above.',
  })),
)

const nothingUnshipped = {
  target: ['src', 'index.js'],
  from: ['dev', 'test', 'bench'],
  message: 'That is not shipped.',
}

const throughIndex = {
  regex: `^@/(${SLICED_LAYERS.join('|')})/[^/]+/(?!@x/)`,
  message: 'Reach a slice through its index.',
}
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
      'localize',
      'notify-kit',
      'permissions',
      'share',
      'webview',
      'zip-archive',
    ].map(name => `react-native-${name}`),
  ],
  message: 'Only src/app/phone imports native-only libraries. Use a device port.',
}

const SHOWN =
  '/^(aria-label|accessibilityHint|accessibilityLabel|label|title|subtitle|heading|message|hint|detail|placeholder|done|question|yes|no)$/'
const TWO_WORDS = '/[A-Za-z]{2}[,.:]? [a-z]{2}/'
const NOT_FOR_USERS = ':not(NewExpression[callee.name="Error"] *)'

const literalText = [
  'JSXText[value=/[A-Za-z]/]',
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=/[A-Za-z]/]`,
  `:matches(JSXAttribute[name.name=${SHOWN}], Property[key.name=${SHOWN}]) Literal[value=/^[A-Z][a-z]/]`,
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  'JSXElement > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > Literal[value=/^[A-Z]/]',
  `Literal[value=${TWO_WORDS}]:not([regex])${NOT_FOR_USERS}`,
  `TemplateElement[value.raw=${TWO_WORDS}]:not([value.raw=/[<>{};=]/])${NOT_FOR_USERS}`,
].map(selector => ({ selector, message: 'Text that users see belongs in the catalogue, in src/shared/i18n.' }))

const plainCode = [
  { selector: 'AwaitExpression > LogicalExpression[operator="&&"]', message: 'Write it as an if.' },
  {
    selector: 'CallExpression[callee.name="t"]:not(:function *)',
    message: 'A text made as the module loads would not follow the language.',
  },
]

const noWrites = {
  selector:
    'CallExpression > MemberExpression.callee:matches([property.name="change"], [property.name="remove"]:matches([object.name="records"], [object.property.name="records"]))',
  message: 'Screens do not write. Put it in a feature.',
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
      'no-restricted-syntax': ['error', ...plainCode, ...literalText],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { zones: [...downwardOnly, ...noSiblings, nothingUnshipped] }],
      'no-restricted-imports': ['error', { patterns: [throughIndex, notPhone, notNativeOnly] }],
    },
  },
  {
    files: ['src/screens/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...plainCode, ...literalText, noWrites] },
  },
  // A vocabulary holds words that people type, not words that we show.
  { files: ['src/shared/i18n/e[ns]/**', 'src/**/*{v,V}ocabulary.ts'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['src/app/phone/**'], rules: { 'no-restricted-imports': ['error', { patterns: [throughIndex] }] } },
  { files: ['index.js'], rules: { 'no-restricted-imports': ['error', { patterns: [notNativeOnly] }] } },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
)
