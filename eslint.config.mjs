import reactNativeConfig from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['index.js', '*.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|e2e)/|^(react-native-web|react-dom)(/|$)',
  message: 'The release must build without development code.',
};

const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: Metro bundles every icon.',
};

const NATIVE_MODULE_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-quick-crypto',
    'react-native-share',
  ],
  message: 'Only src/adapters imports native modules. Call useAdapters().',
};

const HTTP_CLIENT_IMPORT = {
  group: ['axios'],
  message: 'Only src/api and src/adapters import the HTTP client.',
  allowTypeImports: true,
};

const QUERY_CLIENT_IMPORT = {
  group: ['@tanstack/react-query'],
  message: 'Shared components fetch nothing. Pass the data as props.',
  allowTypeImports: true,
};

function matchLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports go one way: screens → hooks → api.',
  };
}

// A later entry replaces the rule's options, so each entry lists all of its patterns.
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_IMPORTS, ICON_BARREL_IMPORT, ...patterns]},
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/generated/',
    'test-results/',
    'vendor/',
  ]),
  reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'no-void': ['error', {allowAsStatement: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // React Navigation and FlatList take render functions as props.
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['*.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    plugins: {'@typescript-eslint': typescriptEslint.plugin},
    rules: {'react-native/no-color-literals': 'error'},
  },
  {
    files: TEST_FILES,
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
  restrictImports(SOURCE_FILES, [NATIVE_MODULE_IMPORTS]),
  restrictImports(
    ['index.js', 'src/adapters/**/*.{ts,tsx}'],
    [matchLayers('screens', 'hooks')],
  ),
  restrictImports(
    ['src/screens/**/*.{ts,tsx}'],
    [NATIVE_MODULE_IMPORTS, HTTP_CLIENT_IMPORT],
  ),
  restrictImports(
    ['src/{context,hooks}/**/*.{ts,tsx}'],
    [NATIVE_MODULE_IMPORTS, HTTP_CLIENT_IMPORT, matchLayers('screens')],
  ),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    [
      NATIVE_MODULE_IMPORTS,
      HTTP_CLIENT_IMPORT,
      QUERY_CLIENT_IMPORT,
      matchLayers('screens'),
    ],
  ),
  restrictImports(
    ['src/{api,utils}/**/*.{ts,tsx}'],
    [
      NATIVE_MODULE_IMPORTS,
      matchLayers('screens', 'components', 'context', 'hooks'),
    ],
  ),
);
