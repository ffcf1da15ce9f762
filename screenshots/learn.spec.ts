import { runPanelAction } from '../e2e/support/developerPanel';
import { getLabCard, getTargetLines, openLab, passStepWithFix } from '../e2e/support/labs';
import { expect, tapButton, test } from './support/test';

test('Learn and a Lab', async ({ page, captureState }) => {
  await captureState('learn-on-projects', getLabCard(page, 'Your first function'));
  await page.getByRole('tab', { name: 'Learn' }).tap();
  await captureState('learn-new');
  await openLab(page, 'Build with fill');
  await captureState('lab-step');
  await tapButton(page, 'Check');
  await expect(page.getByText('Your build is 3 blocks too short along x.')).toBeVisible();
  await captureState('lab-hint');
  await tapButton(page, 'Fix for me');
  await expect(page.getByRole('group', { name: 'Added: ' })).toBeVisible();
  await captureState('lab-fixed');
  await tapButton(page, 'Check');
  await expect(page.getByText('That works!')).toBeVisible();
  await captureState('lab-passed');
  await tapButton(page, 'Next');
  await tapButton(page, 'More');
  await captureState('lab-menu');
  await tapButton(page, 'Steps');
  await captureState('lab-step-list');
  await tapButton(page.getByRole('dialog', { name: 'Steps' }), 'Close');
  await tapButton(page, 'Back');
  await captureState('learn-started');
  await tapButton(page, 'Share progress');
  await captureState('learn-share');
  await tapButton(page, 'Close');
  await tapButton(page, 'Start “Build with fill” again');
  await captureState('learn-restart');
});

test('a Lab with entities', async ({ page, captureState }) => {
  await openLab(page, 'Pick your targets');
  await captureState('lab-entities');
});

test('a Lab with chat', async ({ page, captureState }) => {
  await openLab(page, 'Your first function');
  await captureState('lab-chat');
  await page.getByRole('switch', { name: 'Camera' }).tap();
  await captureState('lab-camera');
});

test('a Lab with a scoreboard', async ({ page, captureState }) => {
  await openLab(page, 'King of the hill');
  await passStepWithFix(page);
  await tapButton(page, 'Next');
  await captureState('lab-scoreboard');
});

test('a Lab on a full disk', async ({ page, captureState }) => {
  await runPanelAction(page, 'Disk', 'Full');
  await getLabCard(page, 'Your first function').tap();
  await expect(page.getByText('Couldn’t open this pack')).toBeVisible();
  await captureState('lab-failed');
});

test('a drill to its end', async ({ page, captureState }) => {
  await page.getByRole('tab', { name: 'Learn' }).tap();
  await page.getByRole('radio', { name: 'Drills' }).tap();
  await captureState('learn-drills');
  await getLabCard(page, 'Fill an area').tap();
  await expect(getTargetLines(page).first()).toBeVisible();
  await captureState('lab-drill');
  for (const buttonName of ['Next', 'Next', 'Finish']) {
    await passStepWithFix(page);
    await tapButton(page, buttonName);
  }
  await captureState('lab-finished');
});
