import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getFunctionName } from '../../../core/pack/packPaths';
import type { SourceLocation } from '../../../core/simulator';

export function describeLocation({ path, line }: SourceLocation): MessageDescriptor {
  const name = getFunctionName(path) ?? path;
  return msg`${name}, line ${line}`;
}
