import { stripFormatting } from '../text';
import { findManifest } from './manifest';
import type { PackFiles } from './packFiles';
import { readText } from './packText';

export const DEFAULT_LANGUAGE_PATH = 'texts/en_US.lang';

export interface PackTitle {
  readonly name: string;
  readonly description: string;
}

/**
 * The name and description as the game shows them: translation keys resolved, and without § codes.
 * Either is empty when the pack does not define it.
 */
export function readPackTitle(files: PackFiles): PackTitle {
  const manifest = findManifest(files);
  const languageLines = readText(files, DEFAULT_LANGUAGE_PATH).split('\n');

  function resolveText(key = ''): string {
    const line = languageLines.find((candidate) => candidate.startsWith(`${key}=`));
    const translation = line?.slice(key.length + 1).replace(/\t#.*/, '');
    const text = translation ?? (/^pack\.\w+$/.test(key) ? '' : key);
    return stripFormatting(text).replace(/\s+/g, ' ').trim();
  }

  return { name: resolveText(manifest?.name), description: resolveText(manifest?.description) };
}
