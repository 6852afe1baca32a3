// Forbids what Node and Chromium have but Hermes, React Native and Expo lack. Tests run on Node and
// the preview runs in Chromium, so neither would fail.

const MESSAGE = "The phone's JavaScript runtime lacks this.";

/** Code that runs in a DOM component's web view, where a browser's globals exist. */
const WEB_VIEW_FILES = [
  'src/features/editor/code-view/**',
  'src/features/image-editor/caption/{caption-canvas.tsx,draw-caption.ts}',
  'src/features/viewer/documents/{page-*,render-*,*-pages.tsx}',
  'src/features/viewer/dom/{content-policy,scroll-handle}.ts',
  'src/features/viewer/spreadsheet/{grid*,read-*,workbook-page.tsx}',
  'src/platform/file-chunks.ts',
];

/** Code that loads after polyfills/install-buffer.ts. */
const BUFFER_FILES = ['modules/protocol-engine/src/sftp/**', 'polyfills/**'];

const MISSING_GLOBALS = [
  '__dirname',
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'MessageChannel',
  'process',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'toWellFormed',
  'transferToFixedLength',
];

const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';

const MISSING_SYNTAX = {
  "Hermes lacks the regular expression flag 'v'.": 'Literal[regex.flags=/v/]',
  'Hermes lacks iterator helpers. Spread the iterator into an array first.': `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]`,
  "React Native's AbortController discards the reason.":
    "CallExpression[callee.property.name='abort'][arguments.length>0]",
  "React Native's AbortSignal has no reason.":
    "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name='signal'])",
  "React Native's Blob cannot hold bytes.": "NewExpression[callee.name='Blob']",
};

function restrictGlobals(names) {
  return ['error', ...names.map((name) => ({ name, message: MESSAGE }))];
}

const staticMembers = Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
  properties.map((property) => ({ object, property, message: MESSAGE })),
);
const methods = MISSING_METHODS.map((property) => ({ property, message: MESSAGE }));
const syntax = Object.entries(MISSING_SYNTAX).map(([message, selector]) => ({ selector, message }));

const ignores = ['**/*.test.{ts,tsx}', ...WEB_VIEW_FILES];

module.exports = [
  {
    files: ['index.ts', '{modules,polyfills,src}/**/*.{ts,tsx}'],
    ignores,
    rules: {
      'no-restricted-globals': restrictGlobals([...MISSING_GLOBALS, 'Buffer']),
      'no-restricted-properties': ['error', ...staticMembers, ...methods],
      'no-restricted-syntax': ['error', ...syntax],
    },
  },
  {
    files: BUFFER_FILES.map((pattern) => `${pattern}/*.ts`),
    ignores,
    rules: { 'no-restricted-globals': restrictGlobals(MISSING_GLOBALS) },
  },
];
