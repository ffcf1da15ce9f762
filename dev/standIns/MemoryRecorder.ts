import type { UsageEvent } from '../../src/core/api/eventsEndpoint';
import type { Recorder } from '../../src/services/recorder/Recorder';

/** Keeps events in memory and sends nothing. */
export class MemoryRecorder implements Recorder {
  events: UsageEvent[] = [];
  private isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.events = [];
  }

  async recordEvent(event: UsageEvent): Promise<void> {
    if (this.isEnabled) this.events.push(event);
  }
}
