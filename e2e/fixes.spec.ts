import { createArchive, createManifest, pickArchive } from './support/archives';
import { expectCode, setCode } from './support/code';
import { createProject } from './support/projects';
import { expect, tapButton, test } from './support/test';
import { runMenuAction } from './support/workspace';

test('Fix all corrects every line of the file', async ({ page }) => {
  await createProject(page);
  await setCode(page, '/giv @p dimond\nkill @e[distance=..5]');
  await runMenuAction(page, 'Fix all');
  await expectCode(page, 'give @p diamond\nkill @e[r=5]');
});

test('Update pack applies the changes that it showed', async ({ page }) => {
  const archive = await createArchive('Old.mcpack', {
    'manifest.json': createManifest('Old').replace('[1,21,0]', '[1,17,0]'),
    'functions/main.mcfunction': 'execute @a ~ ~ ~ setblock ~ ~ ~ wool 14',
  });
  const expectedLine = 'execute as @a at @s run setblock ~ ~ ~ red_wool';
  await pickArchive(page, archive);
  await runMenuAction(page, 'Update pack');
  const sheet = page.getByRole('dialog', { name: 'Update pack' });
  await expect(sheet).toContainText(expectedLine);
  await tapButton(sheet, 'Update pack');
  await expectCode(page, expectedLine);
});
