import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { compareVersions, type GameVersion } from '../../core/catalog/gameVersion';
import * as syntaxVersions from '../../core/catalog/syntaxVersions';
import type { Manifest } from '../../core/pack/manifest';
import { createProjectNameSchema } from '../projects';

export type VersionFieldName = 'version' | 'minEngineVersion';

export interface ManifestFormValues extends Record<VersionFieldName, string[]> {
  name: string;
  description: string;
}

type ManifestFormShape = {
  [Name in keyof ManifestFormValues]: z.ZodType<Manifest[Name], ManifestFormValues[Name]>;
};

export function createManifestFormSchema(i18n: I18n, manifest: Manifest): z.ZodObject<ManifestFormShape> {
  const versionSchema = z
    .array(z.string())
    .refine((parts) => parts.every((part) => /^\d{1,5}$/.test(part)), {
      error: i18n._(msg`Enter three whole numbers.`),
      abort: true,
    })
    .transform(([major, minor, patch]): GameVersion => [Number(major), Number(minor), Number(patch)]);
  const engineVersionSchema = versionSchema.refine(
    (version) => !manifest.minEngineVersion || hasSameSyntax(version, manifest.minEngineVersion),
    i18n._(
      msg`Commands are written differently in that version. To move an old pack forward, choose Update pack in the editor.`,
    ),
  );
  return z.object({
    name: createProjectNameSchema(i18n),
    description: z.string(),
    version: versionSchema,
    minEngineVersion: engineVersionSchema,
  });
}

export function getManifestFormValues({
  name,
  description,
  version,
  minEngineVersion,
}: Manifest): ManifestFormValues {
  const formatParts = (parts?: GameVersion): string[] => parts?.map(String) ?? ['', '', ''];
  return {
    name,
    description,
    version: formatParts(version),
    minEngineVersion: formatParts(minEngineVersion),
  };
}

function hasSameSyntax(first: GameVersion, second: GameVersion): boolean {
  const isBefore = (version: GameVersion, boundary: GameVersion): boolean =>
    compareVersions(version, boundary) < 0;
  return Object.values(syntaxVersions).every(
    (boundary) => isBefore(first, boundary) === isBefore(second, boundary),
  );
}
