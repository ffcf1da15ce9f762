import { launchDevice } from './testDevice';

it('opens a locked project read-only', async () => {
  const { openProjects, createProject } = await launchDevice();
  const projectId = await createProject();
  openProjects.setLockedProjectIds([projectId]);
  expect((await openProjects.openProject(projectId)).readOnlyReason).toBe('projectLimit');
});

it('makes an open project editable when it is unlocked', async () => {
  const { openProjects, createProject } = await launchDevice();
  const project = await openProjects.openProject(await createProject());
  openProjects.setLockedProjectIds([project.id]);
  openProjects.setLockedProjectIds([]);
  expect(project.isReadOnly).toBe(false);
});

it('does not make a locked project the latest when it is saved', async () => {
  const { openProjects, repository, createProject, saveFunction } = await launchDevice();
  const projectId = await createProject({ modifiedAt: 1000 });
  openProjects.setLockedProjectIds([projectId]);
  await saveFunction(projectId, 'main', 'say fixed');
  expect(repository.findProject(projectId).modifiedAt).toBe(1001);
});
