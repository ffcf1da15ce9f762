import { setCode } from '../e2e/support/code';
import { openFile, runMenuAction } from '../e2e/support/workspace';
import { importSamplePack } from './support/samplePack';
import { tapButton, test } from './support/test';

test('the manifest form', async ({ page, captureState }) => {
  await importSamplePack(page);
  await runMenuAction(page, 'Manifest');
  await captureState('manifest-form');
  await tapButton(page, 'Choose icon');
  await captureState('manifest-icon-picker');
  await tapButton(page, 'Close');
  await page.getByRole('textbox', { name: 'Oldest game version, number 2' }).fill('17');
  await captureState('manifest-invalid', page.getByRole('alert'));
  await tapButton(page, 'Delete icon');
  await captureState('manifest-no-icon');
  await tapButton(page, 'Regenerate Pack UUID');
  await captureState('manifest-regenerate');
});

test('a manifest that is not JSON', async ({ page, captureState }) => {
  await importSamplePack(page);
  await openFile(page, 'manifest.json');
  await setCode(page, '{ "header": ');
  await runMenuAction(page, 'Manifest');
  await captureState('manifest-unreadable');
});

test('the functions of every tick', async ({ page, captureState }) => {
  const functionNames = ['game/prepare_the_scoreboard_for_all_players', 'game/timer'];
  await importSamplePack(page, { 'functions/tick.json': JSON.stringify({ values: functionNames }) });
  await tapButton(page, 'Files');
  await page.getByRole('button', { name: 'Every tick' }).tap();
  await captureState('tick-list');
  for (const name of functionNames) await tapButton(page, `Remove ${name}`);
  await captureState('tick-empty');
  await tapButton(page, 'Add function');
  await captureState('tick-picker');
});
