import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PathProblem } from '../../../core/editing/findPathProblem';
import { getFileTitle } from '../../../core/editing/packEntry';
import { getBaseName } from '../../../core/paths/relativePaths';

export function describePathProblem(problem: PathProblem): MessageDescriptor {
  const name = 'existingPath' in problem ? getBaseName(getFileTitle(problem.existingPath)) : '';
  switch (problem.kind) {
    case 'invalidName':
      return msg`Use the letters a to z, digits, _ and -, with / between folders.`;
    case 'tooLong':
      return msg`That name is too long for the game on consoles. Make it shorter.`;
    case 'insideItself':
      return msg`A folder can’t go inside itself.`;
    case 'collision':
      return msg`“${name}” already exists there. Choose another name.`;
    case 'caseCollision':
      return msg`“${name}” already exists there, and some devices can’t tell capital letters from small ones.`;
  }
}
