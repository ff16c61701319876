import { existsSync, readdirSync, readFileSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/test/**'];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const workspace = (name) => ({
  regex: `^@movematch/${name}|^(\\.\\./)+${name}/`,
  message: 'The app and the server share code only through @movematch/domain.',
});

const featuresOf = (name) =>
  readdirSync(new URL(`${name}/src/features`, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

/** A path into one of a workspace's features, by alias or from any depth. */
function featureInsides(name, { except } = {}) {
  return {
    regex: `(/features/|^(\\.\\./)+)(${featuresOf(name).join('|')})/${except ? `(?!${except}$)` : ''}`,
    message: 'Import a feature through its index, not its files.',
  };
}

/** A server feature's tables, by their names in code and in SQL. */
function tablesOf(feature) {
  const file = new URL(`server/src/features/${feature}/tables.ts`, import.meta.url);
  const declared = existsSync(file) ? readFileSync(file, 'utf8').matchAll(/(\w+) = pgTable\(\s*'(\w+)'/g) : [];
  return [...declared].flatMap((match) => match.slice(1));
}

function writesOnlyItsOwnTables(feature, _index, features) {
  const others = features
    .filter((other) => other !== feature)
    .flatMap(tablesOf)
    .join('|');
  const writes = [
    `CallExpression[callee.property.name=/^(insert|update|delete)$/] > Identifier[name=/^(${others})$/]`,
    `TemplateElement[value.raw=/(insert into|update|delete from) (${others})\\b/]`,
  ];
  const message = 'Only the feature that owns a table writes to it.';
  return {
    files: [`server/src/features/${feature}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...writes.map((selector) => ({ selector, message }))] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'demo-data/',
    'server/test-bundles/',
    'mobile/{android,ios,native-bundles}/',
    '**/test-results/',
  ]),
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile' } } },
    // TypeScript already checks these, far faster.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-control-regex': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: restrictImports(workspace('server'), workspace('mobile'), {
      regex: '^node:',
      message: 'The domain does no I/O.',
    }),
  },
  { files: ['server/**'], rules: restrictImports(workspace('mobile'), featureInsides('server', { except: 'tables' })) },
  featuresOf('server').map(writesOnlyItsOwnTables),
  {
    files: ['{domain,server}/src/**'],
    ignores: TESTS,
    plugins: { import: expo.find(({ plugins }) => plugins?.import).plugins.import },
    settings: { 'import/extensions': ['.ts'], 'import/resolver': { node: { extensions: ['.ts'] } } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['mobile/{app,src}/**'],
    rules: restrictImports(workspace('server'), featureInsides('mobile')),
  },
  {
    // Features meet only at their indexes, so a cycle between two of them is a cycle of files.
    files: ['mobile/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'prefetch', message: "Prefetched screens reorder Android's native stack." },
      ],
    },
  },
  { files: TESTS, rules: { 'max-lines': 'off', '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['mobile/*.js', 'mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
