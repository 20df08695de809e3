import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'stores', 'backup', 'storage', 'services', 'domain']
const UI_LAYERS = ['app', 'components', 'hooks', 'providers']
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**']

const PACKAGE_INDEXES = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.' },
  { name: '@expo-google-fonts/inter', message: 'Import @expo-google-fonts/inter/<weight>; the index bundles every font file.' },
]

function createLayerConfig(layer, layerIndex) {
  const patterns = [
    { group: ['**/dev/**', '**/tests/**'], message: 'src/ must not import dev/ or tests/.' },
    { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
    ...LAYERS.slice(0, layerIndex).map(upperLayer => ({ group: [`@/${upperLayer}/*`], message: `${layer} must not import ${upperLayer}.` })),
  ]
  if (layer !== 'services')
    patterns.push({ group: ['**/*.device'], message: 'Only index.tsx reaches device implementations.' })
  if (!UI_LAYERS.includes(layer) && layer !== 'services')
    patterns.push({ group: ['react', 'react-native*', 'expo*', '@expo/*', '@/theme/*'], message: `${layer} must not import React, React Native or Expo.` })

  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES, patterns }] },
  }
}

export default antfu(
  {
    typescript: true,
    isInEditor: false,
    markdown: false,
    ignores: ['tests/fixtures/**', 'tsconfig.json'],
  },
  reactHooks.configs.flat.recommended,
  {
    rules: {
      'complexity': ['error', 12],
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 90, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'ts/no-explicit-any': 'error',
      // Styles are declared below the component that uses them.
      'ts/no-use-before-define': ['error', { functions: false, variables: false }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'ts/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['src/app/**'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: TEST_FILES,
    rules: { 'max-lines-per-function': 'off' },
  },
  {
    files: ['**/benchmarks/**', 'scripts/**'],
    rules: { 'no-console': 'off' },
  },
)
