// Imports point one way: app -> features -> ui, store, platform -> modules.
const fs = require('node:fs');
const path = require('node:path');

/** A feature may import only the features before it, so no cycle can form. */
const FEATURE_ORDER = [
  'navigation',
  'local-library',
  'master-password',
  'connections',
  'file-list',
  'web-preview',
  'transfers',
  'editor',
  'viewer',
  'image-editor',
  'upload',
  'remote-browser',
  'cloud-sync',
  'wifi-share',
  'local-files',
  'site-import',
  'sites',
  'settings',
  'shell',
];

/** Libraries that need a phone. Only the adapters in src/platform/native import them. */
const PHONE_LIBRARIES = [
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-network',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'react-native-blob-util',
  'react-native-compressor',
  'react-native-nitro-modules',
  'react-native-pdf',
  'react-native-quick-crypto',
  'react-native-video',
  'react-native-webview',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const featureNames = fs.readdirSync(path.join(__dirname, '../src/features'));

function createFeatureZone(featureName) {
  const index = FEATURE_ORDER.indexOf(featureName);
  if (index === -1) throw new Error(`FEATURE_ORDER must include the feature ${featureName}`);
  const entryPoints = FEATURE_ORDER.slice(0, index).map((name) => `./${name}/index.ts`);
  return {
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`, ...entryPoints],
    message: 'A feature imports only the index of a feature before it in FEATURE_ORDER.',
  };
}

const zones = [
  { target: ['./src', './modules', './index.ts'], from: ['./bench', './dev', './test'] },
  { target: './modules', from: './src' },
  { target: ['./src/ui', './src/store', './src/platform'], from: ['./src/app', './src/features'] },
  { target: './src/features', from: './src/app' },
  { target: './src/ui', from: ['./src/platform', './src/store'] },
  { target: './src/store', from: ['./src/platform', './src/ui'] },
  { target: ['./src/app', './src/features'], from: './src/platform/native' },
  ...featureNames.map(createFeatureZone),
];

module.exports = [
  {
    files: ['index.ts', '{modules,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...PHONE_LIBRARIES.map((name) => ({ name, message: 'Use the Platform interface.' })),
            { name: 'lucide-react-native', allowTypeImports: true, message: 'Import one icon.' },
          ],
        },
      ],
    },
  },
];
