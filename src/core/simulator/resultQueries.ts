import type { Box, Vector3 } from '../geometry/box';
import type { ChatMessage, SimulationResult, SourceLocation, Step } from './SimulationResult';

/** Returns the step, with its file and line, that placed the block at `position`. */
export function findPlacingStep(result: SimulationResult, position: Vector3): Step | undefined {
  return result.steps[result.world.getStepIndex(position)];
}

/** Returns the regions that a setblock, fill or clone line covered the last time it ran. */
export function getLineBoxes(result: SimulationResult, { path, line }: SourceLocation): readonly Box[] {
  return result.steps.findLast((step) => step.line === line && step.path === path && step.boxes)?.boxes ?? [];
}

/** Returns the line that the game shows for a message. A whisper is marked by italics. */
export function formatChatMessage({ kind, senderName, text }: ChatMessage): string {
  if (kind === 'tellraw' || senderName === undefined) return text;
  if (kind === 'say') return `[${senderName}] ${text}`;
  return kind === 'me' ? `* ${senderName} ${text}` : `<${senderName}> §7§o${text}`;
}
