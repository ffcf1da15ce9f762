import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Completion } from '../../../core/language/completion/completion';
import { findCommandHelp } from './findCommandHelp';

const SELECTOR_DESCRIPTIONS = new Map([
  ['@s', msg`Whoever runs the command`],
  ['@a', msg`All players`],
  ['@p', msg`The nearest player`],
  ['@e', msg`All entities`],
  ['@r', msg`A random player`],
  ['@n', msg`The nearest entity`],
  ['@initiator', msg`The player talking to an NPC`],
]);

const SEARCH_ORIGIN = msg`Where the search starts`;
const SEARCH_SIZE = msg`Size of the box to search`;
const PITCH_LIMIT = msg`How far up or down they look`;
const YAW_LIMIT = msg`Which way they face`;

const SELECTOR_KEY_DESCRIPTIONS = new Map([
  ['type', msg`Kind of entity`],
  ['tag', msg`Has this tag`],
  ['name', msg`Has this name`],
  ['family', msg`Group of mobs, such as monsters`],
  ['scores', msg`Has these scores`],
  ['hasitem', msg`Carries this item`],
  ['has_property', msg`Has this property`],
  ['haspermission', msg`May move or look around`],
  ['r', msg`At most this far away`],
  ['rm', msg`At least this far away`],
  ['c', msg`How many to pick`],
  ['m', msg`Game mode`],
  ['l', msg`At most this level`],
  ['lm', msg`At least this level`],
  ['x', SEARCH_ORIGIN],
  ['y', SEARCH_ORIGIN],
  ['z', SEARCH_ORIGIN],
  ['dx', SEARCH_SIZE],
  ['dy', SEARCH_SIZE],
  ['dz', SEARCH_SIZE],
  ['rx', PITCH_LIMIT],
  ['rxm', PITCH_LIMIT],
  ['ry', YAW_LIMIT],
  ['rym', YAW_LIMIT],
]);

const POSITION_DESCRIPTIONS = new Map([
  ['~ ~ ~', msg`Right here`],
  ['~ ~-1 ~', msg`One block down`],
  ['~ ~1 ~', msg`One block up`],
  ['^ ^ ^1', msg`One block ahead`],
]);

/** Explains a completion in a few words. Returns undefined where the label explains itself. */
export function describeCompletion({
  kind,
  label,
}: Pick<Completion, 'kind' | 'label'>): MessageDescriptor | undefined {
  switch (kind) {
    case 'command':
      return findCommandHelp(label)?.description;
    case 'selector':
      return label.endsWith(']') ? msg`Only those that match` : SELECTOR_DESCRIPTIONS.get(label);
    case 'selectorKey':
      return SELECTOR_KEY_DESCRIPTIONS.get(label);
    case 'value':
      return POSITION_DESCRIPTIONS.get(label);
    default:
      return undefined;
  }
}
