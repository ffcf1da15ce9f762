// Node and Chromium provide all of these APIs, so no test would notice that a phone does not.
const MISSING_GLOBALS = [
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...['DOMParser', 'Image', 'ImageData', 'OffscreenCanvas', 'createImageBitmap', 'Worker'],
  ...['Buffer', '__dirname', 'crypto', 'WebAssembly', 'SharedArrayBuffer', 'Atomics'],
  ...['CompressionStream', 'DecompressionStream', 'Iterator'],
];
const MISSING_STATIC_MEMBERS = {
  Intl: ['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat'],
  Array: ['fromAsync'],
  Uint8Array: ['fromBase64', 'fromHex'],
  RegExp: ['escape'],
  Promise: ['try'],
};
const MISSING_METHODS = [
  'toSorted',
  'toBase64',
  'toHex',
  'throwIfAborted',
  'getOrInsert',
  'getOrInsertComputed',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const message = 'Hermes does not provide this API.';

module.exports = [
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['src/editor-page/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message })),
        { name: 'setImmediate', message: 'On a phone this is a microtask. Yield through runTask.' },
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
        ...MISSING_METHODS.map((property) => ({ property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_SELECTOR,
          message: 'Spread the iterator into an array: Hermes may lack iterator helpers.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'src/ is written for iOS and Android. Pass a stand-in from dev/.',
        },
      ],
    },
  },
];
