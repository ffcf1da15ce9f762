import { writeArchive } from '../../../../src/core/pack/export/writeArchive';

it('yields at least once for every 32 KB of a large file', async () => {
  const task = writeArchive(new Map([['functions/main.mcfunction', new Uint8Array(1024 * 1024)]]));
  let stepCount = 0;
  while (!(await task.next()).done) stepCount++;
  expect(stepCount).toBeGreaterThan(32);
});
