import antfu from '@antfu/eslint-config';
import betterTailwindcss from 'eslint-plugin-better-tailwindcss';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import testingLibrary from 'eslint-plugin-testing-library';

/** Directories of `src/`, highest first. A directory imports only from those after it. */
const LAYERS = ['app', 'navigation', 'features', 'components', 'hooks', 'controllers', 'stores', 'lib', 'services'];
const FEATURES = ['setup', 'devices', 'voice', 'lock', 'settings'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  })),
  ...FEATURES.map(feature => ({ target: `src/features/${feature}`, from: 'src/features', except: [feature] })),
  { target: 'src/components/ui', from: ['src/hooks', 'src/controllers', 'src/stores'] },
  { target: LAYERS.slice(0, -1).map(layer => `src/${layer}`), from: 'src/services/native' },
  { target: 'src', from: ['dev', 'test'] },
];

export default antfu(
  {
    react: true,
    typescript: true,
    markdown: false,
    pnpm: false,
    // These rules suggest APIs that Hermes lacks, such as toSorted.
    e18e: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    rules: {
      'node/prefer-global/process': 'off',
      'style/max-len': ['error', { code: 130, ignoreStrings: true, ignoreTemplateLiterals: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'ts/consistent-type-definitions': ['error', 'type'],
      'ts/no-explicit-any': 'error',
    },
  },
  {
    // Declaration merging needs interfaces.
    files: ['**/*.d.ts'],
    rules: { 'ts/consistent-type-definitions': 'off' },
  },
  {
    // The rule assumes that a gesture builder calls its callbacks during render.
    files: ['src/components/furniture/hold-pad.tsx'],
    rules: { 'react-hooks/refs': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.json'], tsconfig: { configFile: 'tsconfig.json' } }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'Buffer'],
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    ...betterTailwindcss.configs.correctness,
    files: ['{src,dev}/**/*.tsx'],
    settings: { 'better-tailwindcss': { entryPoint: 'src/global.css' } },
    rules: {
      ...betterTailwindcss.configs.correctness.rules,
      'better-tailwindcss/no-restricted-classes': ['error', {
        restrict: [{ pattern: '^-?([mp][lr]|left|right|(border|rounded)-[tb]?[lr])-.*', message: 'Use a start or end class.' }],
      }],
    },
  },
  {
    ...testingLibrary.configs['flat/react'],
    files: ['**/*.test.tsx'],
    settings: { 'testing-library/custom-renders': 'off', 'testing-library/custom-queries': 'off' },
  },
);
