import { getBaseName } from '../../paths/relativePaths';
import { decodeText, isUtf8Text } from '../packText';
import { ImportError } from './importResult';

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const UNSAFE_SEGMENT_PATTERN = /^\.\.$|^[a-z]:$|[\x00-\x1f]/i;

/** Converts an entry's name to a relative path with forward slashes. Throws if it could leave the pack. */
export function normalizeEntryPath(entryName: string): string {
  const segments = entryName.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.');
  if (segments.some((segment) => UNSAFE_SEGMENT_PATTERN.test(segment))) {
    throw new ImportError({ kind: 'unsafePath', entryPath: entryName });
  }
  return segments.join('/');
}

/** Whether a file manager, and not the pack's author, created the file. */
export function isSystemFile(path: string): boolean {
  return SYSTEM_FILE_PATTERN.test(path);
}

/** Converts `a/b/c.txt` to `a/b/`, and `c.txt` to ''. */
export function getDirectoryPrefix(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Converts `a/Castle v1.2.mcpack.zip` to `Castle v1.2`. */
export function getFileStem(path: string): string {
  return getBaseName(path).replace(/(\.(mc[a-z]+|zip|txt))+$/i, '');
}

/** Windows writes names in a code page that the archive does not identify. Latin-1 keeps them distinct. */
export function decodeEntryName(nameBytes: Iterable<number | string>): string {
  const bytes = Uint8Array.from(nameBytes, Number);
  const name = decodeText(bytes);
  return isUtf8Text(name) ? name : String.fromCharCode(...bytes);
}
