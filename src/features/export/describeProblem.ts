import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ExportProblem } from '../../core/pack/export/exportCheck';

const PROBLEM_DESCRIPTIONS: Readonly<Record<ExportProblem['code'], MessageDescriptor>> = {
  missingManifest: msg`The pack has no manifest.json.`,
  invalidManifestJson: msg`The game cannot read manifest.json.`,
  incompleteManifest: msg`A part of manifest.json is missing.`,
  invalidUuid: msg`A UUID is missing or not valid.`,
  duplicateUuid: msg`The same UUID is used twice.`,
  notVersion4Uuid: msg`A UUID is not version 4. The game accepts it, so it stays.`,
  invalidVersion: msg`A version needs three whole numbers, like 1.0.0.`,
  missingEngineVersion: msg`The pack does not say which game version it needs.`,
  missingIcon: msg`The pack has no icon.`,
  iconNotPng: msg`The icon is not a PNG picture.`,
  iconNotSquare: msg`The icon is not square.`,
  noFunctions: msg`The pack has no functions.`,
  byteOrderMark: msg`These files start with a hidden mark (BOM) that can stop them loading.`,
  notUtf8: msg`These files are not saved as UTF-8, so the game may misread them.`,
  conflictCopies: msg`These copies from your cloud drive are left out.`,
  needsOtherPacks: msg`This pack needs another pack, such as its resource pack. Add that one to the game too.`,
};

export function describeProblem(problem: ExportProblem): MessageDescriptor {
  return PROBLEM_DESCRIPTIONS[problem.code];
}
