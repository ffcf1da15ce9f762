import { createExportRecord, planVersionIncrement } from '../../../../src/core/pack/export/exportRecord';
import type { PackFiles } from '../../../../src/core/pack/packFiles';
import { runTaskSync } from '../../../../src/core/scheduler';
import { createManifest, createTestPack } from '../packFixtures';

function planSecondExport(files: PackFiles) {
  return runTaskSync(planVersionIncrement(files, runTaskSync(createExportRecord(createTestPack()))));
}

it('keeps the version on the first export', () => {
  expect(runTaskSync(planVersionIncrement(createTestPack(), undefined))).toBeUndefined();
});

it('keeps the version of the same files in another order', () => {
  expect(planSecondExport(new Map([...createTestPack()].reverse()))).toBeUndefined();
});

it('increments the patch number after an edit', () => {
  expect(planSecondExport(createTestPack({ 'functions/main.mcfunction': 'say ho\n' }))).toEqual([1, 0, 1]);
});

it('increments the patch number after a rename', () => {
  const files = createTestPack({
    'functions/main.mcfunction': undefined,
    'functions/start.mcfunction': 'say hi\n',
  });
  expect(planSecondExport(files)).toEqual([1, 0, 1]);
});

it('keeps a version that the author changed', () => {
  const files = createTestPack({ 'manifest.json': createManifest({ header: { version: [2, 0, 0] } }) });
  expect(planSecondExport(files)).toBeUndefined();
});
