import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PropertyDifference } from '../../../core/labs';
import { DEFAULT_PLAYER_NAME } from '../../../core/simulator';

export function describePropertyDifference(difference: PropertyDifference): MessageDescriptor {
  const { property, subject, name, expected = 0, actual = 0 } = difference;
  if (property === 'entityCount') {
    return msg`Count the <code>${name}</code> entities: the goal has ${expected}, and you have ${actual}.`;
  }
  if (difference.expected === undefined) return describeUnexpectedValue(name || String(actual));

  const isAbsent = difference.actual === undefined;
  switch (property) {
    case 'entityName':
      return msg`The name should be <code>${expected}</code>.`;
    case 'position':
    case 'rotation':
      return msg`<code>${subject}</code> is facing the wrong way.`;
    case 'tag':
    case 'effect':
      return describeMissingValue(difference);
    case 'itemCount':
      return isAbsent ? describeMissingValue(difference) : describeAmount(difference);
    case 'score':
      return isAbsent
        ? msg`<code>${subject}</code> has no <code>${name}</code> score yet.`
        : describeAmount(difference);
    case 'slot':
      return msg`<code>${name}</code> should hold <code>${expected}</code>.`;
    case 'effectDuration':
      return expected === Infinity
        ? msg`<code>${name}</code> should never run out.`
        : msg`Check the seconds of <code>${name}</code>: you have ${actual}, and the goal is ${expected}.`;
    case 'objective':
      return msg`There is no objective called <code>${name}</code> yet. Capital letters count.`;
    case 'displayName':
      return msg`<code>${name}</code> still needs a display name.`;
    case 'sidebar':
      return msg`The sidebar should show <code>${expected}</code>.`;
    case 'sidebarOrder':
      return msg`The sidebar lists the scores in the wrong order.`;
    case 'setting':
      return isAbsent
        ? msg`Your code doesn’t set <code>${name}</code> yet.`
        : msg`<code>${name}</code> ends up as <code>${actual}</code>, and the goal is <code>${expected}</code>.`;
  }
}

function describeMissingValue({ subject, name }: PropertyDifference): MessageDescriptor {
  return subject === DEFAULT_PLAYER_NAME
    ? msg`You should have <code>${name}</code>.`
    : msg`<code>${subject}</code> should have <code>${name}</code>.`;
}

function describeAmount({ subject, name, expected = 0, actual = 0 }: PropertyDifference): MessageDescriptor {
  return subject === DEFAULT_PLAYER_NAME
    ? msg`You end up with ${actual} <code>${name}</code>, and the goal is ${expected}.`
    : msg`<code>${subject}</code> ends up with ${actual} <code>${name}</code>, and the goal is ${expected}.`;
}

function describeUnexpectedValue(name: string): MessageDescriptor {
  return msg`Your result has <code>${name}</code> where the goal doesn’t.`;
}
