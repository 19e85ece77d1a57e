import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test-utils/**', 'e2e/**'];

const developmentImports = {
  group: ['**/dev/**', '**/test-utils/**'],
  message: 'Production code must not import development or test modules.',
};
const barrelImports = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import from the subpath: Metro bundles every export of a barrel module.',
};
const nativeImports = {
  group: [
    '@bam.tech/*',
    '@d11/*',
    '@invertase/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-google-signin/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    '**/adapters/native/**',
  ],
  message: 'Native-only libraries are imported only under src/adapters/native/.',
};

const WEB_ONLY_CLASSES =
  '/(^|\\s)(space-[xy]-|divide-|grid(\\s|$)|fixed(\\s|$)|sticky(\\s|$)|bg-gradient|backdrop-|tabular-nums|truncate|ring-|font-(bold|semibold|medium))/';

export default defineConfig(
  { ignores: ['android', 'ios', 'server', 'build', 'vendor', 'test-results', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentImports, barrelImports, nativeImports] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'structuredClone', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${WEB_ONLY_CLASSES}]`,
          message: 'This class works in a browser but not on a phone.',
        },
        {
          selector:
            'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(FlashList|GestureHandlerRootView)$/]) > JSXAttribute[name.name="className"]',
          message: 'This component ignores className on at least one platform. Use style.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(RelativeTimeFormat|DisplayNames|PluralRules|ListFormat|Segmenter|supportedValuesOf|formatToParts|toSorted|toReversed)$/]',
          message: 'Hermes lacks this API on at least one platform.',
        },
      ],
    },
  },
  {
    files: ['src/adapters/native/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports, barrelImports] }],
    },
  },
);
