import { editManifest, type ManifestChanges } from '../../core/pack/editManifest';
import { MANIFEST_PATH } from '../../core/pack/packPaths';
import type { OpenProject } from '../storage';

/** Requires a readable manifest. */
export function applyManifestChanges(project: OpenProject, changes: ManifestChanges): void {
  const previousText = project.readText(MANIFEST_PATH) ?? '';
  const text = editManifest(previousText, changes);
  if (text !== previousText) project.applyChanges([{ kind: 'writeText', path: MANIFEST_PATH, text }]);
}
