import type { AsyncTask } from '../../scheduler';
import { stripFormatting } from '../../text';
import type { NamedFile, PackFiles } from '../packFiles';
import { createWorldFiles } from './createWorldFiles';
import { selectExportedFiles } from './selectExportedFiles';
import { writeArchive } from './writeArchive';

export type ExportFormat = 'mcpack' | 'mcworld';

export interface ExportOptions {
  readonly format: ExportFormat;
  /** Names the file, and the world in a .mcworld. */
  readonly name: string;
}

const MAX_FILE_STEM_LENGTH = 50;

/** Builds the archive of a pack that passes the export checks. */
export async function* exportPack(files: PackFiles, { format, name }: ExportOptions): AsyncTask<NamedFile> {
  const packFiles = selectExportedFiles(files);
  const archiveFiles = format === 'mcworld' ? await createWorldFiles(packFiles, name, new Date()) : packFiles;
  return { name: getExportFileName({ format, name }), bytes: yield* writeArchive(archiveFiles) };
}

/** Keeps the letters and digits of any script, which are safe in a path and in a URI on both platforms. */
export function getExportFileName({ format, name }: ExportOptions): string {
  const words = stripFormatting(name).match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['pack'];
  return `${[...words.join('_')].slice(0, MAX_FILE_STEM_LENGTH).join('')}.${format}`;
}
