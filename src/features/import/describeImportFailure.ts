import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, type ImportLimit } from '../../core/pack/import/importLimits';
import type { ImportFailure } from '../../core/pack/import/importResult';
import type { ManifestFailure } from '../../core/pack/manifest';

export interface FailureMessage {
  readonly title: MessageDescriptor;
  readonly description: MessageDescriptor;
}

const UNREADABLE_TITLE = msg`This file could not be opened`;
const DAMAGED_TITLE = msg`This file is damaged`;
const NOT_A_PACK_TITLE = msg`This is not a pack`;
const NEEDS_BEHAVIOR_PACK = msg`It changes how things look and has no commands. Choose a behavior pack instead.`;

export const UNREADABLE_FILE_MESSAGE: FailureMessage = {
  title: UNREADABLE_TITLE,
  description: msg`Save it to this device first, then import it again.`,
};

export function describeImportFailure(failure: ImportFailure): FailureMessage {
  switch (failure.kind) {
    case 'resourcePack':
      return { title: msg`This is a resource pack`, description: NEEDS_BEHAVIOR_PACK };
    case 'skinPack':
      return { title: msg`This is a skin pack`, description: NEEDS_BEHAVIOR_PACK };
    case 'javaPack':
      return {
        title: msg`This is for Java Edition`,
        description: msg`Java data packs and mods do not work in Bedrock. Look for a .mcpack file.`,
      };
    case 'world':
      return {
        title: msg`This is a world`,
        description: msg`It has no behavior pack inside. Open it with Minecraft to play it.`,
      };
    case 'unsupportedFile':
      return {
        title: NOT_A_PACK_TITLE,
        description: msg`Choose a .mcpack, .mcaddon, .mcworld, .zip or .mcfunction file.`,
      };
    case 'missingManifest':
      return { title: NOT_A_PACK_TITLE, description: msg`It has no manifest.json, which every pack needs.` };
    case 'unsupportedEncoding':
      return { title: UNREADABLE_TITLE, description: msg`Save it as UTF-8 text, then import it again.` };
    case 'encryptedArchive':
      return {
        title: UNREADABLE_TITLE,
        description: msg`It is locked with a password. Ask for a copy without one.`,
      };
    case 'emptyFile':
      return { title: DAMAGED_TITLE, description: msg`It is empty. Try downloading it again.` };
    case 'corruptArchive':
      return {
        title: DAMAGED_TITLE,
        description: msg`Its list of files is missing or cannot be read. Try downloading it again.`,
      };
    case 'duplicateEntry':
      return { title: DAMAGED_TITLE, description: msg`Two files inside it have the same name.` };
    case 'corruptEntry': {
      const path = failure.entryPath;
      return { title: DAMAGED_TITLE, description: msg`${path} cannot be read. Try downloading it again.` };
    }
    case 'unsafePath': {
      const path = failure.entryPath;
      return {
        title: msg`This file is not safe`,
        description: msg`${path} would be saved outside the pack.`,
      };
    }
    case 'invalidManifest':
      return { title: DAMAGED_TITLE, description: describeManifestFailure(failure.cause) };
    case 'limitExceeded':
      return { title: msg`This file is too big`, description: describeLimit(failure.limit) };
  }
}

export function describeManifestFailure(failure: ManifestFailure): MessageDescriptor {
  if (failure.kind === 'invalidJson') {
    const { line } = failure;
    return msg`Its manifest.json has a mistake on line ${line}.`;
  }
  const { section } = failure;
  return msg`Its manifest.json has no valid “${section}” part.`;
}

function describeLimit(limit: ImportLimit): MessageDescriptor {
  const maximum = IMPORT_LIMITS[limit];
  const megabytes = maximum / BYTES_PER_MEGABYTE;
  switch (limit) {
    case 'fileSize':
      return msg`The limit is ${megabytes} MB.`;
    case 'inflatedSize':
      return msg`The limit is ${megabytes} MB after unpacking.`;
    case 'entryCount':
      return msg`It holds too many files. The limit is ${maximum}.`;
    case 'pathLength':
      return msg`A file name in it is too long. The limit is ${maximum} characters.`;
    case 'archiveDepth':
      return msg`It has too many zip files inside each other. The limit is ${maximum}.`;
  }
}
