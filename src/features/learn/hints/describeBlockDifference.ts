import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { Axis } from '../../../core/geometry/vector';
import type { BlockDifference, BlockSummary } from '../../../core/labs';

/** Returns a summary, then one exact position. */
export function describeBlockDifference({ summary, sample }: BlockDifference): MessageDescriptor[] {
  const { expectedId, actualId } = sample;
  if (expectedId === actualId) return [describeSummary(summary)];
  const { x, y, z } = sample.position;
  const position = [x, y, z].map((offset) => `~${offset === 0 ? '' : offset}`).join(' ');
  return [
    describeSummary(summary),
    msg`At <code>${position}</code> the goal has <code>${expectedId}</code>, and you have <code>${actualId}</code>.`,
  ];
}

function describeSummary(summary: BlockSummary): MessageDescriptor {
  const count = 'blockCount' in summary ? summary.blockCount : 0;
  switch (summary.kind) {
    case 'unchanged':
      return msg`Your code runs, but no block changes yet.`;
    case 'unexpectedChange':
      return msg`Your code also changes blocks when it should do nothing. Check its condition.`;
    case 'state':
      return msg`Right block, right place. Now check the block states in the square brackets.`;
    case 'material': {
      const { expectedId, actualId } = summary;
      return msg`You used <code>${actualId}</code>, and the goal uses <code>${expectedId}</code>.`;
    }
    case 'size':
      return describeSize(summary.axis, summary.offset);
    case 'position':
      return describeOffset(summary.axis, summary.offset);
    case 'overwritten': {
      const { id } = summary;
      return msg`Nearly! Your code also replaces <code>${id}</code> that should stay.`;
    }
    case 'missingMaterial': {
      const { id } = summary;
      return msg`Your build is still missing its <code>${id}</code>.`;
    }
    case 'extra':
      return msg`The size is right, but you have ${plural(count, { one: '# block', other: '# blocks' })} too many.`;
    case 'missing':
      return msg`The size is right, but ${plural(count, { one: '# block is', other: '# blocks are' })} missing.`;
    case 'mismatched':
      return msg`The size is right, but ${plural(count, { one: '# block is', other: '# blocks are' })} different.`;
  }
}

function describeSize(axis: Axis, offset: number): MessageDescriptor {
  const count = Math.abs(offset);
  if (axis === 'y') {
    return offset > 0
      ? msg`Your build is ${plural(count, { one: '# block', other: '# blocks' })} too tall.`
      : msg`Your build needs to be ${plural(count, { one: '# block', other: '# blocks' })} taller.`;
  }
  return offset > 0
    ? msg`Your build is ${plural(count, { one: '# block', other: '# blocks' })} too long along <code>${axis}</code>.`
    : msg`Your build is ${plural(count, { one: '# block', other: '# blocks' })} too short along <code>${axis}</code>.`;
}

export function describeOffset(axis: Axis, offset: number): MessageDescriptor {
  const count = Math.abs(offset);
  switch (axis) {
    case 'x':
      return offset > 0
        ? msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too far east.`
        : msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too far west.`;
    case 'y':
      return offset > 0
        ? msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too high.`
        : msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too low.`;
    case 'z':
      return offset > 0
        ? msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too far south.`
        : msg`That lands ${plural(count, { one: '# block', other: '# blocks' })} too far north.`;
  }
}
