import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const developmentImports = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'The release must work without dev/, test/ and bench/.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['.data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/**/*.service.ts'], {
    regex: '^(express|kysely|pg)$',
    message: 'HTTP belongs in a router and SQL in a repository.',
  }),
  restrictImports(['src/**/*.router.ts'], {
    regex: '^(kysely|pg)$|\\.repository\\.ts$',
    message: 'A router reaches stored data through a service.',
  }),
  // In-memory implementations of asynchronous interfaces have nothing to await.
  { files: ['dev/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: ['**/*.test.ts', 'test/**', '*.config.{js,ts}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
