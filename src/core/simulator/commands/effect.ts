import { normalizeIdentifier, TICKS_PER_SECOND } from '../../catalog';
import type { CommandNode } from '../../language/syntaxTree';
import type { Effect } from '../entities/Entity';
import { findBoolean, findKeyword, findNumber, findString } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { requireTargets } from '../selectors/targets';

const DEFAULT_DURATION_SECONDS = 30;

export function runEffect(command: CommandNode, context: CommandContext): number {
  const targets = requireTargets(command, 'target', context);
  const effectName = findString(command, 'effect');
  const effectId = effectName && normalizeIdentifier(effectName);
  const effect = readEffect(command, context.simulation.tick);
  const isRemoval = findKeyword(command, 'action') === 'clear' || effect.durationSeconds <= 0;

  for (const { effects } of targets) {
    if (effectId === undefined) effects.clear();
    else if (isRemoval) effects.delete(effectId);
    else if (canReplaceEffect(effects.get(effectId), effect)) effects.set(effectId, effect);
  }
  return targets.length;
}

function readEffect(command: CommandNode, tick: number): Effect {
  const durationSeconds = findKeyword(command, 'infinite')
    ? Infinity
    : (findNumber(command, 'seconds') ?? DEFAULT_DURATION_SECONDS);
  return {
    amplifier: findNumber(command, 'amplifier') ?? 0,
    durationSeconds,
    endTick: tick + durationSeconds * TICKS_PER_SECOND,
    hidesParticles: findBoolean(command, 'hideParticles') ?? false,
  };
}

/** The stronger effect wins, and between equals the longer one. */
function canReplaceEffect(activeEffect: Effect | undefined, newEffect: Effect): boolean {
  if (activeEffect === undefined || newEffect.amplifier > activeEffect.amplifier) return true;
  return newEffect.amplifier === activeEffect.amplifier && newEffect.endTick >= activeEffect.endTick;
}
