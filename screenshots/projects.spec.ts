import { expect, test } from './support/test';

test('first launch', async ({ page, captureState }) => {
  await expect(page.getByText('Create your first pack')).toBeVisible();
  await captureState('projects-first-launch');
});
