import { findCommand } from '../../catalog';
import { createPackFiles, INITIAL_PACK_VERSION } from '../createPackFiles';
import { createSlug } from '../createSlug';
import { findManifest } from '../manifest';
import { getFunctionPath, MAIN_FUNCTION_PATH } from '../packPaths';
import { decodeText, isUtf8Text } from '../packText';
import type { UuidGenerator } from '../uuid';
import { getFileStem } from './entryPath';
import type { ImportResult } from './importResult';

const MAX_FUNCTION_NAME_LENGTH = 40;

/** Wraps a lone function in a new pack. Some apps share a file without its name, so content counts too. */
export function importFunctionFile(
  fileName: string,
  bytes: Uint8Array,
  createUuid: UuidGenerator,
): ImportResult {
  const hasFunctionExtension = /\.mcfunction(\.txt)?$/i.test(fileName);
  const text = decodeText(bytes);
  if (!hasFunctionExtension && !startsWithCommand(text)) return { kind: 'unsupportedFile' };
  if (!isUtf8Text(text)) return { kind: 'unsupportedEncoding' };

  const name = getFileStem(fileName) || 'main';
  const files = createPackFiles({ name, createUuid });
  files.delete(MAIN_FUNCTION_PATH);
  files.set(getFunctionPath(createSlug(name, MAX_FUNCTION_NAME_LENGTH) || 'main'), bytes);
  const headerUuid = findManifest(files)?.headerUuid ?? '';
  const pack = { name, description: '', headerUuid, version: INITIAL_PACK_VERSION, files };
  return { kind: 'found', packs: [pack], skippedContents: [] };
}

function startsWithCommand(text: string): boolean {
  const firstWord = /^[ \t]*\/?([^#\s]\S*)/m.exec(text)?.[1] ?? '';
  return findCommand(firstWord.toLowerCase()) !== undefined;
}
