import { renderItemThumbnail } from '../../../core/mesh';
import { createPackFiles } from '../../../core/pack/createPackFiles';
import { encodePackIcon } from '../../../core/pack/packIcon';
import { getFunctionName, MAIN_FUNCTION_PATH, TICK_JSON_PATH } from '../../../core/pack/packPaths';
import { runTask, type Task } from '../../../core/scheduler';
import type { ProjectRepository } from '../../storage';
import type { Lab } from '../content/Lab';

const ICON_SOURCE_SIZE = 64;

/** Returns the id of the Lab's project, which is created on first use. Each step adds its own functions. */
export async function ensureLabPack(repository: ProjectRepository, lab: Lab, name: string): Promise<string> {
  const existingProject = repository.findLabPack(lab.id);
  if (existingProject) return existingProject.id;

  const outcome = await runTask(renderLabIcon(lab));
  const iconBytes = outcome.kind === 'completed' ? outcome.result : undefined;
  const files = createPackFiles({ name, iconBytes, createUuid: repository.createUuid });
  files.delete(MAIN_FUNCTION_PATH);
  return (await repository.createProject({ files, labId: lab.id })).id;
}

function* renderLabIcon({ itemId }: Lab): Task<Uint8Array> {
  return yield* encodePackIcon(yield* renderItemThumbnail({ id: itemId, dataValue: 0 }, ICON_SOURCE_SIZE));
}

/** Deletes all functions. The manifest stays, so that the game takes the next export for an update. */
export async function clearLabPack(repository: ProjectRepository, lab: Lab): Promise<void> {
  const projectId = repository.findLabPack(lab.id)?.id;
  if (projectId === undefined) return;
  const project = await repository.openProject(projectId);
  project.applyChanges(project.paths.filter(isCodePath).map((path) => ({ kind: 'delete', path })));
  await project.flush();
}

export function isCodePath(path: string): boolean {
  return path === TICK_JSON_PATH || getFunctionName(path) !== undefined;
}
