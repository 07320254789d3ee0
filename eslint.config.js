import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', 'frontend/testing/**'];

/** Holds the one direction of imports: screen, component, hook, service; and the contract knows neither side. */
function mayNotImport(files, groups) {
  const everywhere = files.startsWith('frontend') ? ['**/backend/**'] : [];
  const patterns = [
    { group: [...everywhere, ...groups], message: 'This import goes against the layers in docs/02-architecture.md.' },
  ];
  return { files: [files], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['dist', '.cache', 'data*', 'test-results', 'frontend/{generated,android,ios,.expo}']),
  {
    files: ['frontend/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  // The React Compiler silently skips a component that it cannot compile, which then renders all its children again.
  { files: ['frontend/**/*.{ts,tsx}'], ignores: TESTS, rules: { 'react-hooks/todo': 'error' } },
  {
    files: ['**/*.{js,mjs,ts}'],
    ignores: ['frontend/**'],
    extends: [typescript.configs.recommended],
    rules: { 'no-empty-pattern': 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Drizzle infers these types from the query or column, and they cannot be written out.
  {
    files: ['backend/src/db/schema/*.ts', 'backend/src/**/*records.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['frontend/{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Colours live in styles/colors.json.' },
      ],
    },
  },
  mayNotImport('contract/**', ['**/backend/**', '**/frontend/**']),
  mayNotImport('backend/**', ['**/frontend/**']),
  mayNotImport('frontend/app/*/**', ['@/services/*', '!@/services/server-address']),
  mayNotImport('frontend/components/**', ['@/app/*', '@/services/*']),
  mayNotImport('frontend/{hooks,stores}/**', ['@/app/*', '@/components/*']),
  mayNotImport('frontend/services/**', ['@/app/*', '@/components/*', '@/hooks/*']),
  mayNotImport('frontend/lib/**', ['@/app/*', '@/components/*', '@/hooks/*', '@/services/*', '@/stores/*']),
);
