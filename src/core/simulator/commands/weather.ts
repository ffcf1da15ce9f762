import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import type { Weather } from '../SimulationResult';

export function runWeather(command: CommandNode, context: CommandContext): number {
  const weather = findKeyword(command, 'weather') as Weather | undefined;
  if (weather !== undefined) context.simulation.environment.weather = weather;
  return 1;
}

export function runToggleDownfall(_command: CommandNode, context: CommandContext): number {
  const { environment } = context.simulation;
  environment.weather = environment.weather === 'clear' ? 'rain' : 'clear';
  return 1;
}
