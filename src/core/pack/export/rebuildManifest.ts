import { z } from 'zod';
import { createManifestJson, type NewPackOptions } from '../createPackFiles';
import { MAX_MODULE_COUNT } from '../manifest';
import { formatJson, parsePartialJson } from '../packJson';

/** Keeps every field that can still be read from `text`, the UUIDs above all, and fills in the rest. */
export function rebuildManifest(text: string, options: NewPackOptions): string {
  const defaults = createManifestJson(options);
  const recoverySchema = z
    .looseObject({
      format_version: z.coerce.number().int().positive().catch(defaults.format_version),
      header: z.looseObject({ name: z.string().regex(/\S/).catch(options.name) }).catch(defaults.header),
      modules: z
        .array(z.looseObject({ type: z.string() }))
        .min(1)
        .max(MAX_MODULE_COUNT)
        .catch(defaults.modules),
    })
    .catch({ ...defaults });
  const recovered = recoverySchema.parse(parsePartialJson(text).value);
  return formatJson({ ...recovered, header: { ...defaults.header, ...recovered.header } });
}
