import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { hasIdentifier } from '../../../core/catalog';
import type { Difference, MessageLocation } from '../../../core/labs';
import { DEFAULT_PLAYER_NAME } from '../../../core/simulator';
import { describeBlockDifference, describeOffset } from './describeBlockDifference';
import { describePropertyDifference } from './describePropertyDifference';

/** The differences that need no message of another feature. */
export type GoalDifference = Exclude<Difference, { kind: 'invalidLine' | 'commandFailed' }>;

/** Returns one or two sentences about the attempt, the gentler one first. */
export function describeDifference(difference: GoalDifference): MessageDescriptor[] {
  const commandName = 'commandName' in difference ? difference.commandName : '';
  switch (difference.kind) {
    case 'noCommand':
      return [msg`Type your command on the tinted line, under the comment.`];
    case 'commentedOut':
      return [msg`The game skips lines that start with <code>#</code>. Take it off your command.`];
    case 'dependsOnPosition':
      return [msg`That only works while you stand on this spot. Check which numbers need a <code>~</code>.`];
    case 'dependsOnRotation':
      return [
        msg`That only works while you face south. <code>^</code> turns with you, and <code>~</code> doesn’t.`,
      ];
    case 'dependsOnName':
      return [
        msg`That only works for players with these names. Use a selector, so that it works in any world.`,
      ];
    case 'missingCommand':
      return [msg`This step needs the <code>${commandName}</code> command.`];
    case 'missingLine':
      return [msg`Good so far. You need another <code>${commandName}</code> line.`];
    case 'lineOrder':
      return [msg`Your lines are right, but they are in the wrong order.`];
    case 'extraCommand':
      return [msg`You have a <code>${commandName}</code> line that this step doesn’t need.`];
    case 'earlierStep': {
      const stepNumber = difference.stepIndex + 1;
      return [msg`The lines of step ${stepNumber} have stopped working. Repair them first.`];
    }
    case 'argument': {
      const { parameterName, expectedText, actualText } = difference;
      return [
        actualText === undefined
          ? msg`Your command still needs its <code>${parameterName}</code> part.`
          : msg`Nearly! Take another look at <code>${actualText}</code>.`,
        msg`Try <code>${expectedText}</code> for the <code>${parameterName}</code> part.`,
      ];
    }
    case 'blocks':
      return describeBlockDifference(difference);
    case 'missedTarget':
      return [describeMissedTarget(difference.subject)];
    case 'extraTarget':
      return [describeExtraTarget(difference.subject)];
    case 'entityPosition':
      return [describeOffset(difference.axis, difference.offset)];
    case 'property':
      return [describePropertyDifference(difference)];
    case 'messageCount':
      return [describeMessageCount(difference.location, difference.expectedCount, difference.actualCount)];
    case 'messageTick': {
      const { expectedTick, actualTick } = difference;
      return [msg`Your message comes at tick ${actualTick}, and the goal is tick ${expectedTick}.`];
    }
    case 'messageSender': {
      const { expected, actual } = difference;
      return [msg`<code>${actual}</code> is speaking, but it should be <code>${expected}</code>.`];
    }
    case 'messageText': {
      const { expected, actual } = difference;
      return [msg`Your message says <code>${actual}</code>, and the goal says <code>${expected}</code>.`];
    }
    case 'messageStyle':
      return [msg`The colour or style is different from the goal. Check your <code>§</code> codes.`];
  }
}

function describeMissedTarget(subject: string): MessageDescriptor {
  if (subject === DEFAULT_PLAYER_NAME) return msg`Your command should reach you, but it doesn’t yet.`;
  return hasIdentifier('entity', subject)
    ? msg`Your command misses at least one <code>${subject}</code>.`
    : msg`Your command should reach <code>${subject}</code>, but it doesn’t yet.`;
}

function describeExtraTarget(subject: string): MessageDescriptor {
  if (subject === DEFAULT_PLAYER_NAME) return msg`Your command reaches you, but it shouldn’t.`;
  return hasIdentifier('entity', subject)
    ? msg`Your command reaches one <code>${subject}</code> that it should leave alone.`
    : msg`Your command reaches <code>${subject}</code>, but it shouldn’t.`;
}

function describeMessageCount(
  location: MessageLocation,
  expected: number,
  actual: number,
): MessageDescriptor {
  if (actual > 0)
    return msg`Count the <code>${location}</code> messages: the goal has ${expected}, and you have ${actual}.`;
  return location === 'chat'
    ? msg`Nothing shows up in the chat yet.`
    : msg`No <code>${location}</code> shows up on the screen yet.`;
}
