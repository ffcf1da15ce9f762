import type { Vector3 } from '../../geometry/box';
import { ZERO_VECTOR } from '../../geometry/vector';
import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import type { Dimension, Entity, Rotation } from '../entities/Entity';
import type { WarningDetail } from '../SimulationWarning';
import type { Simulation } from '../state/Simulation';

/** Who runs a command, and where. Each `execute` clause derives new contexts from the one before. */
export interface CommandContext {
  readonly simulation: Simulation;
  /** Undefined when the server runs the command. */
  readonly executor: Entity | undefined;
  readonly position: Vector3;
  readonly rotation: Rotation;
  readonly dimension: Dimension;
  /** How far `anchored eyes` has raised `position`, in blocks. */
  readonly anchorHeight: number;
}

/** A success count, or a task that returns one when the work may be long. */
export type CommandOutcome = number | Task<number>;

export type CommandHandler = (command: CommandNode, context: CommandContext) => CommandOutcome;

export function createEntityContext(simulation: Simulation, executor: Entity): CommandContext {
  const { position, rotation, dimension } = executor;
  return { simulation, executor, position, rotation, dimension, anchorHeight: 0 };
}

export function createServerContext(simulation: Simulation): CommandContext {
  return {
    simulation,
    executor: undefined,
    position: ZERO_VECTOR,
    rotation: { yaw: 0, pitch: 0 },
    dimension: 'overworld',
    anchorHeight: 0,
  };
}

/** Reports a warning on the running line and returns a success count of 0. */
export function failCommand(context: CommandContext, detail: WarningDetail): 0 {
  context.simulation.trace.addWarning(detail);
  return 0;
}
