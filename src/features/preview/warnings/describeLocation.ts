import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getFileTitle } from '../../../core/editing/packEntry';
import type { SourceLocation } from '../../../core/simulator';

export function describeLocation({ path, line }: SourceLocation): MessageDescriptor {
  const name = getFileTitle(path);
  return msg`${name}, line ${line}`;
}
