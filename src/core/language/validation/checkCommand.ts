import {
  canSummonEntity,
  EQUIPMENT_SLOTS,
  GAME_RULES,
  getMaxEnchantmentLevel,
  MAX_FUNCTION_PERMISSION_LEVEL,
  normalizeIdentifier,
} from '../../catalog';
import { createError, createWarning } from '../diagnostic';
import { getArgument } from '../getArgument';
import type { CommandNode } from '../syntaxTree';
import type { TextRange } from '../textRange';
import {
  checkClone,
  checkHeights,
  checkRegion,
  checkStructureSize,
  checkTickingAreaSize,
} from './checkRegion';
import { checkAvailability, checkBounds, type LineCheck } from './LineCheck';

type CommandRule = (check: LineCheck, command: CommandNode) => void;

const RULES_BY_COMMAND = new Map<string, CommandRule>([
  ['clone', checkClone],
  ['enchant', checkEnchantmentLevel],
  ['fill', checkRegion],
  ['gamemode', checkGameModeId],
  ['gamerule', checkGameRuleValue],
  ['loot', checkSlotIndex],
  ['reload', warnAboutPermission],
  ['replaceitem', checkSlotIndex],
  ['ride', checkSummonedEntity],
  ['scoreboard', checkScoreBounds],
  ['scriptevent', checkMessageId],
  ['setblock', checkHeights],
  ['spreadplayers', checkSpreadRange],
  ['structure', checkStructureSize],
  ['summon', checkSummonedEntity],
  ['tickingarea', checkTickingAreaSize],
  ['title', checkTitleText],
  ['xp', checkExperience],
]);

const UNUSED_GAME_MODE_IDS = [3, 4];

/** Applies the rules that concern a whole command, or several of its arguments. */
export function checkCommand(check: LineCheck, command: CommandNode): void {
  const { name, permissionLevel, since } = command.spec;
  if (permissionLevel > MAX_FUNCTION_PERMISSION_LEVEL) {
    check.diagnostics.push(createError(getNameRange(command), { code: 'forbiddenCommand', name }));
    return;
  }
  if (since) checkAvailability(check, getNameRange(command), since);
  RULES_BY_COMMAND.get(name)?.(check, command);
}

function getNameRange({ from, nameEnd }: CommandNode): TextRange {
  return { from, to: nameEnd };
}

/** For a command whose permission level is too high in some releases only. */
function warnAboutPermission(check: LineCheck, command: CommandNode): void {
  check.diagnostics.push(
    createWarning(getNameRange(command), { code: 'forbiddenCommand', name: command.spec.name }),
  );
}

function checkEnchantmentLevel(check: LineCheck, command: CommandNode): void {
  const enchantment = getArgument(command, 'enchantment', 'string');
  const maxLevel = enchantment && getMaxEnchantmentLevel(normalizeIdentifier(enchantment.value));
  const level = getArgument(command, 'level', 'number');
  if (level && maxLevel !== undefined) checkBounds(check, level, -Infinity, maxLevel);
}

function checkSlotIndex(check: LineCheck, command: CommandNode): void {
  const slotType = getArgument(command, 'slotType', 'keyword');
  const maxIndex = slotType && EQUIPMENT_SLOTS.get(slotType.value)?.maxIndex;
  const slot = getArgument(command, 'slot', 'number');
  if (slot && maxIndex !== undefined) checkBounds(check, slot, -Infinity, maxIndex);
}

function checkGameRuleValue(check: LineCheck, command: CommandNode): void {
  const rule = getArgument(command, 'rule', 'keyword');
  const max = rule && GAME_RULES.get(rule.value)?.max;
  const value = getArgument(command, 'value', 'number');
  if (value && max !== undefined) checkBounds(check, value, 0, max);
}

function checkGameModeId(check: LineCheck, command: CommandNode): void {
  const id = getArgument(command, 'gameModeId', 'number');
  if (!id || !UNUSED_GAME_MODE_IDS.includes(id.value)) return;
  const keywords = ['spectator', 'survival', 'creative', 'adventure'];
  check.diagnostics.push(
    createWarning(id, { code: 'invalidArgument', expected: { type: 'keyword', keywords } }),
  );
}

function checkSummonedEntity(check: LineCheck, command: CommandNode): void {
  const entity = getArgument(command, 'entity', 'string');
  if (entity && !canSummonEntity(normalizeIdentifier(entity.value))) {
    check.diagnostics.push(createError(entity, { code: 'unsummonableEntity', name: entity.value }));
  }
}

function checkScoreBounds(check: LineCheck, command: CommandNode): void {
  const min = getArgument(command, 'min', 'number');
  const max = min && getArgument(command, 'max', 'number');
  if (min && max && min.value > max.value) {
    check.diagnostics.push(createWarning({ from: min.from, to: max.to }, { code: 'reversedRange' }));
  }
}

function checkSpreadRange(check: LineCheck, command: CommandNode): void {
  const spreadDistance = getArgument(command, 'spreadDistance', 'number');
  const maxRange = getArgument(command, 'maxRange', 'number');
  // A range below 1 is already outside the parameter's own bounds.
  if (spreadDistance && maxRange && maxRange.value >= 1)
    checkBounds(check, maxRange, spreadDistance.value + 1, Infinity);
}

function checkMessageId(check: LineCheck, command: CommandNode): void {
  const messageId = getArgument(command, 'messageId', 'string');
  if (messageId && !normalizeIdentifier(messageId.value).includes(':')) {
    check.diagnostics.push(createWarning(messageId, { code: 'missingNamespace' }));
  }
}

function checkExperience(check: LineCheck, command: CommandNode): void {
  const amount = getArgument(command, 'amount', 'number');
  if (amount && amount.value < 0 && amount.suffix === '') {
    check.diagnostics.push(createWarning(amount, { code: 'negativeExperience' }));
  }
}

function checkTitleText(check: LineCheck, command: CommandNode): void {
  const message = getArgument(command, 'message', 'message');
  if (message && /^\{ *"(?:raw)?text" *:/.test(message.value)) {
    check.diagnostics.push(createWarning(message, { code: 'jsonInTitle' }));
  }
}
