import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'playwright*.ts'];

/** Each layer may import only the layers after it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['tracking', 'sync'],
  ['api', 'offline'],
  ['platform', 'styles'],
  ['utils'],
];
const SERVER_LAYERS = [['routes', 'pages'], ['middleware'], ['services'], ['db', 'mail']];

function buildLayerZones(root, layers) {
  const toPaths = (names) => names.map((name) => `${root}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
  }));
}

const IMPORT_ZONES = [
  ...buildLayerZones('mobile/src', MOBILE_LAYERS),
  ...buildLayerZones('server/src', SERVER_LAYERS),
  {
    target: ['mobile/src/App.tsx', ...MOBILE_LAYERS.flat().map((name) => `mobile/src/${name}`)],
    from: 'mobile/src/native',
  },
  {
    target: 'mobile/src/native',
    from: 'mobile/src',
    except: ['./native', './platform', './styles', './utils'],
  },
  { target: ['server/src/routes', 'server/src/pages'], from: 'server/src/db' },
  {
    target: ['core/src', 'server/src', 'mobile/src', 'mobile/index.js'],
    from: ['dev', 'test', 'bench'],
  },
  { target: ['core/src', 'server/src'], from: 'mobile' },
  { target: ['core/src', 'mobile/src'], from: 'server' },
];

export default defineConfig(
  { ignores: ['**/dist/', 'mobile/android/', 'mobile/ios/', 'test-results/', 'coverage/'] },
  reactNativeConfig,
  {
    files: ['**/*.{js,mjs,ts,mts,tsx}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'no-void': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{core,server,mobile,dev,bench}/**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: ['**/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
