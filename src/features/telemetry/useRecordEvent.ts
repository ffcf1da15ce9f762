import { useCallback } from 'react';
import type { UsageEvent } from '../../core/api/eventsEndpoint';
import { useServices } from '../../services/Services';

/** Returns a stable function that records a usage event if the user has consented. */
export function useRecordEvent(): (event: UsageEvent) => void {
  const { recorder } = useServices();
  return useCallback((event) => void recorder.recordEvent(event), [recorder]);
}
