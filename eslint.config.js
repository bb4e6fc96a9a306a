import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const REACT_NATIVE_FILES = ['apps/mobile/**', 'dev/app/**'];
const HERMES_FILES = ['apps/mobile/src/**', 'packages/{model,science,render}/src/**'];

/** Each package may import only the packages before it. */
const PACKAGE_LAYERS = ['model', 'formats', 'science', 'render'];

const NO_STAND_INS = {
  regex: '^@tornado/dev|(^|/)(dev|test)/',
  message: 'Shipped source must not import from dev/ or test/.',
};
const NO_IO_OR_REACT = {
  regex: '^(node:(?!zlib$)|ofetch$|react$|react-native$|expo)',
  message: 'Packages must not use the network, the disk or React.',
};
const NO_ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the index bundles every icon.',
};

function restrictImports(directory, forbiddenWorkspaces, extraPatterns = []) {
  const wrongDirection = {
    regex: `^@tornado/(${forbiddenWorkspaces.join('|')})(/|$)`,
    message: 'Imports go model <- formats <- science <- render <- apps, never the other way.',
  };
  const relativeWorkspaceImport = {
    regex: '^(\\.\\./)+((packages|apps)/|[a-z]+/src/)',
    message: 'Import another workspace by its package name.',
  };
  const patterns = [wrongDirection, relativeWorkspaceImport, NO_STAND_INS, ...extraPatterns];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'test-results/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: REACT_NATIVE_FILES.map((directory) => `${directory}/*.{ts,tsx}`),
    extends: [expoConfig],
    // The type checker already resolves imports, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: [...TEST_FILES, '*.config.ts'], extends: [typescriptEslint.configs.disableTypeChecked] },

  PACKAGE_LAYERS.map((name, index) =>
    restrictImports(
      `packages/${name}/src`,
      [...PACKAGE_LAYERS.slice(index + 1), 'server', 'mobile'],
      [NO_IO_OR_REACT],
    ),
  ),
  restrictImports('apps/server', ['render', 'mobile']),
  restrictImports('apps/mobile', ['server'], [NO_ICON_INDEX]),
  {
    files: ['packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'performance', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Packages must not read the clock: take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted: use [...array].sort().' },
        { property: 'fromBase64', message: 'Hermes lacks Uint8Array.fromBase64.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'WebAssembly',
          'SharedArrayBuffer',
          'DecompressionStream',
          'Float16Array',
          'crypto',
        ].map((name) => ({ name, message: `Hermes lacks ${name}.` })),
        ...['window', 'document', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: 'Browser globals belong in a .web.ts adapter.',
        })),
      ],
    },
  },
);
