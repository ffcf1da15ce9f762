import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { importArchive } from '../../src/core/pack/import/importArchive';
import type { PackFiles } from '../../src/core/pack/packFiles';
import { completeTask } from '../../src/core/scheduler';
import { InspectError } from './InspectError';

/** Reads a pack's directory, or the first behaviour pack of an archive. */
export async function loadPack(packPath: string): Promise<PackFiles> {
  if (!existsSync(packPath)) throw new InspectError({ kind: 'missingPath', path: packPath });
  if (statSync(packPath).isDirectory()) return readDirectory(packPath);

  const file = { name: path.basename(packPath), bytes: readFileSync(packPath) };
  const result = await completeTask(importArchive(file, { createUuid: randomUUID }));
  if (result.kind !== 'found') throw new InspectError(result);
  return result.packs[0]!.files;
}

function readDirectory(packDirectory: string): PackFiles {
  const filePaths = readdirSync(packDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(
    filePaths.map((filePath) => [
      path.relative(packDirectory, filePath).replaceAll(path.sep, '/'),
      readFileSync(filePath),
    ]),
  );
}
