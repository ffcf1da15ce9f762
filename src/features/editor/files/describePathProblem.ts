import { t } from '@lingui/core/macro';
import type { PathProblem } from '../../../core/editing/findPathProblem';
import { getFileTitle } from '../../../core/editing/packEntry';
import { getBaseName } from '../../../core/paths/relativePaths';

export function describePathProblem(problem: PathProblem): string {
  const name = 'existingPath' in problem ? getBaseName(getFileTitle(problem.existingPath)) : '';
  switch (problem.kind) {
    case 'invalidName':
      return t`Use the letters a to z, digits, _ and -, with / between folders.`;
    case 'tooLong':
      return t`That name is too long for the game on consoles. Make it shorter.`;
    case 'insideItself':
      return t`A folder can’t go inside itself.`;
    case 'collision':
      return t`“${name}” already exists there. Choose another name.`;
    case 'caseCollision':
      return t`“${name}” already exists there, and some devices can’t tell capital letters from small ones.`;
  }
}
