import { expectCode } from './support/code';
import { getLabCard, getTargetLines, openLab, passStepWithFix, typeAnswer } from './support/labs';
import { expect, openTab, tapButton, test } from './support/test';

test('acceptance 12: a wrong answer gets a hint, its fix passes, and progress survives a relaunch', async ({
  page,
}) => {
  await openLab(page, 'Build with fill');
  await tapButton(page, 'Check');
  await expect(page.getByText('Your build is 3 blocks too short along x.')).toBeVisible();

  await tapButton(page, 'Fix for me');
  await expect(getTargetLines(page)).toHaveText('fill ~1 ~ ~1 ~5 ~ ~5 stone_bricks');
  await tapButton(page, 'Check');
  await tapButton(page, 'Next');
  await expect(getTargetLines(page)).toHaveText('fill ~3 ~2 ~3');
  await expect(page.getByText('Step 2 of 6 · Saved')).toBeVisible();

  await page.reload();
  await openTab(page, 'Learn');
  await tapButton(page, 'Share progress');
  await expect(page.getByText('Lab 3 · Step 2 of 6 · 1 hint, 1 fix')).toBeVisible();
  await tapButton(page.getByRole('dialog', { name: 'Share progress' }), 'Close');
  await tapButton(page, 'Continue');
  await expectCode(
    page,
    '# [1] Lay the floor\nfill ~1 ~ ~1 ~5 ~ ~5 stone_bricks\n# [2] Float the treasure\nfill ~3 ~2 ~3',
  );
});

test('the next step keeps what the learner wrote', async ({ page }) => {
  await openLab(page, 'Your first function');
  await typeAnswer(page, 'Good morning');
  await tapButton(page, 'Check');
  await tapButton(page, 'Next');
  await expectCode(page, '# [1] Say hello\nsay Good morning\n# [2] Pack a snack\ngive @s');
});

test('Undo takes a fix back', async ({ page }) => {
  await openLab(page, 'Find your way');
  await tapButton(page, 'Fix for me');
  await expect(getTargetLines(page)).toHaveText('setblock ~3 ~ ~ gold_block');
  await tapButton(page, 'Undo');
  await expect(getTargetLines(page)).toHaveText('setblock ~ ~ ~ gold_block');
});

test('a confirmed restart returns to the first starter', async ({ page }) => {
  await openLab(page, 'Find your way');
  await passStepWithFix(page);
  await tapButton(page, 'Next');
  await tapButton(page, 'More');
  await tapButton(page, 'Start again');
  await expect(page.getByText('This erases your code')).toBeVisible();
  await tapButton(page, 'Start again');
  await expectCode(page, '# [1] Go east\nsetblock ~ ~ ~ gold_block');
});

test('a finished drill can be sent to the game', async ({ page }) => {
  await openTab(page, 'Learn');
  await page.getByRole('radio', { name: 'Drills' }).tap();
  await getLabCard(page, 'Fill an area').tap();
  for (const buttonName of ['Next', 'Next', 'Finish']) {
    await passStepWithFix(page);
    await tapButton(page, buttonName);
  }
  await tapButton(page, 'Send to the game');
  await expect(page.getByRole('heading', { name: 'Export', exact: true })).toBeVisible();
});

test('a drill says when the 3D view cannot show its command', async ({ page }) => {
  await openTab(page, 'Learn');
  await page.getByRole('radio', { name: 'Drills' }).tap();
  await getLabCard(page, 'Enchant your tools').tap();
  await expect(page.getByText('The preview cannot show enchant.')).toBeVisible();
});
