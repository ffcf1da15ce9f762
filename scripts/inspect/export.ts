import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { applyFileChanges } from '../../src/core/pack/applyFileChanges';
import type { ExportCheck } from '../../src/core/pack/export/exportCheck';
import { exportPack } from '../../src/core/pack/export/exportPack';
import { fixFailingChecks } from '../../src/core/pack/export/fixFailingChecks';
import { canExport, runExportChecks } from '../../src/core/pack/export/runExportChecks';
import type { PackFiles } from '../../src/core/pack/packFiles';
import { readPackTitle } from '../../src/core/pack/packTitle';
import { completeTask, runTaskSync } from '../../src/core/scheduler';
import { decodeIcon } from './decodeIcon';
import { InspectError } from './InspectError';

export async function inspectExport(
  originalFiles: PackFiles,
  { outputPath, shouldFix }: { outputPath: string; shouldFix?: boolean },
): Promise<{ checks: Pick<ExportCheck, 'id' | 'status'>[] }> {
  const format = path.extname(outputPath).slice(1).toLowerCase();
  if (format !== 'mcpack' && format !== 'mcworld')
    throw new InspectError({ kind: 'unknownFormat', outputPath });

  const name = readPackTitle(originalFiles).name || path.parse(outputPath).name;
  const fixes = shouldFix
    ? runTaskSync(
        fixFailingChecks(originalFiles, {
          name,
          createUuid: randomUUID,
          iconImage: decodeIcon(originalFiles),
        }),
      )
    : [];
  const files = applyFileChanges(originalFiles, fixes);
  const results = runTaskSync(runExportChecks(files));
  const checks = results.map(({ id, status }) => ({ id, status }));
  if (!canExport(results)) throw new InspectError({ kind: 'checksFailed', checks });

  const { bytes } = await completeTask(exportPack(files, { format, name }));
  writeFileSync(outputPath, bytes);
  return { checks };
}
