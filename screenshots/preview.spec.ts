import { getSceneView, openPreview } from '../e2e/support/preview';
import { createProject } from '../e2e/support/projects';
import { importSamplePack } from './support/samplePack';
import { expect, tapButton, test } from './support/test';

const GAME_LINES = [
  'function tower/walls',
  'function tower/roof',
  'function game/prepare_the_scoreboard_for_all_players',
  'scoreboard objectives setdisplay sidebar coins',
  'title @a title §6Round 1',
  'say Find the gold!',
  'camerashake stop @a',
  'schedule delay add tower/roof 100',
];

test('the preview of a game', async ({ page, captureState }) => {
  await importSamplePack(page, { 'functions/main.mcfunction': GAME_LINES.join('\n') });
  await openPreview(page);
  await expect(page.getByText('Rosie')).toBeVisible();
  await captureState('preview-game');
  await getSceneView(page).tap();
  await captureState('preview-selection');
  await tapButton(page, 'Close');
  await tapButton(page, 'Inspector');
  await captureState('preview-inspector');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: 'warning' }).tap();
  await captureState('preview-warnings');
  await tapButton(page, 'Close');
  await tapButton(page, 'Backdrop and character');
  await captureState('preview-appearance');
  await tapButton(page, 'Close');
  await page.getByRole('switch', { name: 'Layers' }).tap();
  await page.getByRole('switch', { name: 'Camera' }).tap();
  await captureState('preview-controls');
  await page.getByRole('switch', { name: 'Camera' }).tap();
  await page.getByRole('slider', { name: 'Commands' }).tap();
  await captureState('preview-step');
});

test('a preview with nothing to show', async ({ page, captureState }) => {
  await createProject(page);
  await openPreview(page);
  await captureState('preview-empty');
  await tapButton(page, 'Inspector');
  await page.getByRole('radio', { name: 'Scores' }).tap();
  await captureState('preview-inspector-empty');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await page.evaluate(() => Object.assign(HTMLCanvasElement.prototype, { getContext: () => null }));
  await tapButton(page, 'Preview');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState('preview-failed');
});
