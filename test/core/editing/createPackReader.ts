import { buildPackSource } from '../../../src/core/pack/readPackSource';

export function createPackReader(textByPath = {}) {
  const files = Object.entries(textByPath).map(([path, text]) => ({ path, text }));
  return {
    paths: Object.keys(textByPath),
    source: buildPackSource(files),
    readText: (path) => textByPath[path],
  };
}
