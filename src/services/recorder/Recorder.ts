import type { UsageEvent } from '../../core/api/eventsEndpoint';

/** Collects anonymous usage events. It starts disabled, and its promises never reject. */
export interface Recorder {
  /** Disabling deletes the queued events and the device identifier. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves once the event is queued, without waiting for the network. Does nothing while disabled. */
  recordEvent(event: UsageEvent): Promise<void>;
}
