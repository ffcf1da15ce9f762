import {
  BLOCK_DATA_REMOVAL_VERSION,
  compareVersions,
  type GameVersion,
  STATE_EQUALS_VERSION,
} from '../../catalog';
import { findArgument, getArgument } from '../getArgument';
import { listCommandNodes } from '../listCommandNodes';
import { parseLine } from '../parseLine';
import { isRemovedSyntax } from '../parser/checkSyntaxVersion';
import type { BlockStatesNode, CommandNode } from '../syntaxTree';
import { applyEdits, getRangeText, type TextEdit } from '../textRange';
import { formatUpgradedBlock } from './formatUpgradedBlock';

/** Rewrites a line of a pack of `sourceVersion` in the syntax of `targetVersion`, with the same effect. */
export function upgradeLine(text: string, sourceVersion: GameVersion, targetVersion: GameVersion): string {
  const commands = listCommandNodes(parseLine(text, sourceVersion));
  const edits = commands.flatMap((command) => [
    ...upgradeClause(text, command),
    ...upgradeBlocks(text, command, targetVersion),
    ...upgradeSummon(command, targetVersion),
  ]);
  return applyEdits(text, edits);
}

/** The parser gives an old `execute` the new clauses. This writes the words that its text lacks. */
function upgradeClause(text: string, clause: CommandNode): TextEdit[] {
  const action = clause.spec.name === 'execute' ? getArgument(clause, 'action', 'keyword') : undefined;
  if (!action || getRangeText(text, action).toLowerCase() === action.value) return [];

  const { from, to } = action;
  const spaceBefore = /\s/.test(text.charAt(from - 1)) ? '' : ' ';
  if (action.value === 'at') return [{ from, to, text: ' at @s' }];
  if (action.value === 'if') return [{ from, to, text: `${spaceBefore}if block` }];
  if (action.value === 'run') return [{ from, to, text: /\s/.test(text.charAt(to)) ? ' run' : ' run ' }];

  const position = getArgument(clause, 'position', 'position');
  if (
    position &&
    [position.x, position.y, position.z].every(({ mode, value }) => mode === 'relative' && value === 0)
  ) {
    return [{ from: text.slice(0, from).trimEnd().length, to: position.to, text: '' }];
  }
  return [{ from, to, text: `${spaceBefore}${action.value} ` }];
}

function upgradeBlocks(text: string, command: CommandNode, version: GameVersion): TextEdit[] {
  return command.arguments.flatMap(({ parameter, value }) => {
    if (value.kind === 'blockStates' && compareVersions(version, STATE_EQUALS_VERSION) >= 0) {
      return upgradeSeparators(text, value);
    }
    if (
      value.kind !== 'block' ||
      !value.dataValue ||
      compareVersions(version, BLOCK_DATA_REMOVAL_VERSION) < 0
    )
      return [];
    const isPlaced = parameter.name === 'block' && ['fill', 'setblock'].includes(command.spec.name);
    return [
      {
        from: value.from,
        to: value.dataValue.to,
        text: formatUpgradedBlock(value.name, value.dataValue.value, isPlaced, version),
      },
    ];
  });
}

function upgradeSeparators(text: string, { entries }: BlockStatesNode): TextEdit[] {
  return entries.map(({ name, value }) => {
    const gap = { from: name.to, to: value.from };
    return { ...gap, text: getRangeText(text, gap).replace(':', '=') };
  });
}

/** The old `summon` had no rotation between its position and its event. */
function upgradeSummon(command: CommandNode, version: GameVersion): TextEdit[] {
  if (command.spec.name !== 'summon' || !isRemovedSyntax(command, version)) return [];
  const position = findArgument(command, 'position');
  return position ? [{ from: position.to, to: position.to, text: ' 0 0' }] : [];
}
