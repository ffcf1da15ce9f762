import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../catalog/gameVersion';
import { createDefaultPackIcon } from './createDefaultPackIcon';
import { formatJson } from './packJson';
import { MAIN_FUNCTION_PATH, MANIFEST_PATH, PACK_ICON_PATH } from './packPaths';
import { encodeText } from './packText';
import type { UuidGenerator } from './uuid';

export const INITIAL_PACK_VERSION: GameVersion = [1, 0, 0];
const MANIFEST_FORMAT_VERSION = 2;

export interface NewPackOptions {
  readonly name: string;
  /** Defaults to the name, because Mojang's pack validator rejects an empty description. */
  readonly description?: string;
  /** A PNG from `encodePackIcon`. Defaults to `createDefaultPackIcon()`. */
  readonly iconBytes?: Uint8Array;
  readonly createUuid: UuidGenerator;
}

/** Creates a manifest, an icon and an empty main function. */
export function createPackFiles(options: NewPackOptions): Map<string, Uint8Array> {
  return new Map([
    [MANIFEST_PATH, encodeText(formatJson(createManifestJson(options)))],
    [PACK_ICON_PATH, options.iconBytes ?? createDefaultPackIcon()],
    [MAIN_FUNCTION_PATH, new Uint8Array()],
  ]);
}

interface ManifestJson {
  format_version: number;
  header: {
    name: string;
    description: string;
    uuid: string;
    version: GameVersion;
    min_engine_version: GameVersion;
  };
  modules: { type: string; uuid: string; version: GameVersion }[];
}

export function createManifestJson({ name, description, createUuid }: NewPackOptions): ManifestJson {
  const version = INITIAL_PACK_VERSION;
  return {
    format_version: MANIFEST_FORMAT_VERSION,
    header: {
      name,
      description: description || name,
      uuid: createUuid(),
      version,
      min_engine_version: DEFAULT_ENGINE_VERSION,
    },
    modules: [{ type: 'data', uuid: createUuid(), version }],
  };
}
