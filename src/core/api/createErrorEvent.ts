import { identifierSchema, MAX_STACK_FRAME_COUNT, type ErrorEvent } from './eventsEndpoint';

const FRAME_POSITION_PATTERN = /:(\d{1,10}:\d{1,10})\)?$/;

/** Keeps the error's class name and bundle positions. The message is dropped: it can quote project text. */
export function createErrorEvent(error: unknown, source: ErrorEvent['source']): ErrorEvent {
  if (!(error instanceof Error))
    return { name: 'error_captured', source, errorName: 'NonError', stackFrames: [] };
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .flatMap((line) => FRAME_POSITION_PATTERN.exec(line)?.[1] ?? [])
    .slice(0, MAX_STACK_FRAME_COUNT);
  return {
    name: 'error_captured',
    source,
    errorName: identifierSchema.catch('Error').parse(error.name),
    stackFrames,
  };
}
