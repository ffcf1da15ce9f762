import { z } from 'zod';
import type { GameVersion } from '../catalog/gameVersion';
import type { PackFiles } from './packFiles';
import { parseJson } from './packJson';
import { MANIFEST_PATH } from './packPaths';
import { decodeText } from './packText';

/** The known fields of manifest.json. A missing or malformed field is empty or undefined. */
export interface Manifest {
  readonly formatVersion?: number;
  /** May be a translation key such as `pack.name`, and may hold § codes: see `readPackTitle`. */
  readonly name: string;
  readonly description: string;
  readonly headerUuid: string;
  readonly version?: GameVersion;
  readonly minEngineVersion?: GameVersion;
  readonly modules: readonly ManifestModule[];
  /** The header UUIDs of the packs that this one needs, usually its resource pack. */
  readonly dependencyUuids: readonly string[];
}

export interface ManifestModule {
  /** Such as `data`, `script` or `resources`. */
  readonly type: string;
  readonly uuid: string;
  readonly version?: GameVersion;
}

export type ManifestResult = { readonly kind: 'parsed'; readonly manifest: Manifest } | ManifestFailure;

export type ManifestFailure =
  | { readonly kind: 'invalidJson'; readonly line: number }
  /** `header` is not an object, or `modules` is not an array of 1 to MAX_MODULE_COUNT objects. */
  | { readonly kind: 'missingSection'; readonly section: 'header' | 'modules' };

/** A pack has a few modules. An edit parses the manifest once per module, so its time is quadratic. */
export const MAX_MODULE_COUNT = 100;

const versionPartSchema = z.int().nonnegative();
const versionArraySchema = z.tuple([versionPartSchema, versionPartSchema, versionPartSchema]);
const versionSchema = z
  .preprocess(
    (value) =>
      typeof value === 'string'
        ? /^(\d+)\.(\d+)\.(\d+)(?:[-+].+)?$/.exec(value)?.slice(1).map(Number)
        : value,
    versionArraySchema,
  )
  .optional()
  .catch(undefined);
const textSchema = z.string().catch('');

const manifestSchema = z.object({
  format_version: z.int().positive().optional().catch(undefined),
  header: z.object({
    name: textSchema,
    description: textSchema,
    uuid: textSchema,
    version: versionSchema,
    min_engine_version: versionSchema,
  }),
  modules: z
    .array(z.object({ type: textSchema, uuid: textSchema, version: versionSchema }))
    .min(1)
    .max(MAX_MODULE_COUNT),
  dependencies: z.array(z.object({ uuid: textSchema })).catch([]),
});

/** Reads formats 1 to 3, with versions as arrays or strings. */
export function readManifest(text: string): ManifestResult {
  const json = parseJson(text);
  if (json.kind === 'invalidJson') return json;
  const { data, error } = manifestSchema.safeParse(json.value);
  if (error) {
    return { kind: 'missingSection', section: error.issues[0]?.path[0] === 'modules' ? 'modules' : 'header' };
  }
  const manifest = {
    formatVersion: data.format_version,
    name: data.header.name,
    description: data.header.description,
    headerUuid: data.header.uuid,
    version: data.header.version,
    minEngineVersion: data.header.min_engine_version,
    modules: data.modules,
    dependencyUuids: data.dependencies.map((dependency) => dependency.uuid).filter(Boolean),
  };
  return { kind: 'parsed', manifest };
}

/** Returns undefined when the pack's manifest is missing or unreadable. */
export function findManifest(files: PackFiles): Manifest | undefined {
  const bytes = files.get(MANIFEST_PATH);
  const result = bytes && readManifest(decodeText(bytes));
  return result?.kind === 'parsed' ? result.manifest : undefined;
}
