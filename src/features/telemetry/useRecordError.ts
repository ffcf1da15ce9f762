import { useCallback } from 'react';
import { createErrorEvent } from '../../core/api/createErrorEvent';
import type { ErrorEvent } from '../../core/api/eventsEndpoint';
import { useRecordEvent } from './useRecordEvent';

/** Returns a stable function that records an unexpected error, without its message. */
export function useRecordError(source: ErrorEvent['source']): (error: unknown) => void {
  const recordEvent = useRecordEvent();
  return useCallback((error) => recordEvent(createErrorEvent(error, source)), [recordEvent, source]);
}
