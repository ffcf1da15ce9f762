import { createProject, getProjectCard, runProjectAction } from '../../e2e/support/projects';
import { expect, tapButton } from './test';

/** As long as a project's name can be. */
export const LONG_NAME = 'The Magnificent Underwater Treasure Maze';

/** Creates `name` and numbered copies of it, and ends on Projects. */
export async function createProjects(page, name, projectCount) {
  await createProject(page, name);
  await tapButton(page, 'Back');
  for (let copyNumber = 2; copyNumber <= projectCount; copyNumber++) {
    await runProjectAction(page, name, 'Duplicate');
    await expect(getProjectCard(page, `${name} ${copyNumber}`)).toBeVisible();
  }
}
