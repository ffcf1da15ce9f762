import { readTickJson } from '../../pack/tickJson';
import type { TopLevelCall } from '../state/Schedule';
import type { Simulation } from '../state/Simulation';

/** Returns the calls that tick.json makes on every tick. An invalid file makes none, with a warning. */
export function readTickCalls({ source, trace }: Simulation): TopLevelCall[] {
  if (source.tickJson === undefined) return [];
  const { path, text } = source.tickJson;
  const tickJson = readTickJson(text);
  if (tickJson.kind === 'parsed') {
    return tickJson.entries.map(({ functionName, line }) => ({ functionName, location: { path, line } }));
  }
  trace.addWarning({ code: 'invalidTickJson' }, { path, line: tickJson.line });
  return [];
}
