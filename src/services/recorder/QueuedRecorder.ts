import type { AppInfo } from '../../core/api/appInfo';
import {
  eventsEndpoint,
  MAX_BATCH_EVENT_COUNT,
  usageEventSchema,
  type EventBatch,
  type UsageEvent,
} from '../../core/api/eventsEndpoint';
import type { UuidGenerator } from '../../core/pack/uuid';
import type { Backend } from '../backend/Backend';
import { BackendError } from '../backend/BackendError';
import type { FileStorage } from '../files/FileStorage';
import { EventQueue } from './EventQueue';
import type { Recorder } from './Recorder';

const FLUSH_DELAY_MS = 30_000;
const MAX_FLUSH_DELAY_MS = 30 * 60_000;

interface QueuedRecorderOptions {
  readonly backend: Backend;
  readonly appInfo: AppInfo;
  readonly createUuid: UuidGenerator;
  readonly fileStorage: FileStorage;
}

/** Queues events on disk and sends them in batches. The delay doubles after each failed attempt. */
export class QueuedRecorder implements Recorder {
  private readonly queue: EventQueue;
  private isEnabled = false;
  private flushDelayMs = FLUSH_DELAY_MS;
  private flushTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: QueuedRecorderOptions) {
    this.queue = new EventQueue(options.fileStorage, options.createUuid);
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    if (isEnabled) this.scheduleFlush();
    else await this.queue.deleteState().catch(ignoreStorageError);
  }

  async recordEvent(event: UsageEvent): Promise<void> {
    if (!this.isEnabled) return;
    // Parsing strips undeclared fields, and keeps out an event for which the server would refuse a batch.
    const parsedEvent = usageEventSchema.safeParse(event).data;
    if (!parsedEvent) return;
    this.scheduleFlush();
    await this.queue
      .appendEvent({ id: this.options.createUuid(), occurredAt: Date.now(), event: parsedEvent })
      .catch(ignoreStorageError);
  }

  private scheduleFlush(): void {
    this.flushTimeout ??= setTimeout(async () => {
      this.flushTimeout = undefined;
      try {
        await this.flushQueue();
        this.flushDelayMs = FLUSH_DELAY_MS;
      } catch {
        this.flushDelayMs = Math.min(this.flushDelayMs * 2, MAX_FLUSH_DELAY_MS);
        this.scheduleFlush();
      }
    }, this.flushDelayMs);
  }

  private async flushQueue(): Promise<void> {
    while (this.isEnabled) {
      const { deviceId, events } = await this.queue.readState();
      // The user may have opted out during the read.
      if (events.length === 0 || !this.isEnabled) return;
      const batch = { ...this.options.appInfo, deviceId, events: events.slice(0, MAX_BATCH_EVENT_COUNT) };
      await this.sendBatch(batch);
      if (this.isEnabled) await this.queue.removeEvents(batch.events);
    }
  }

  /** A batch that the server refuses as invalid counts as sent, so that it cannot block the queue. */
  private async sendBatch(batch: EventBatch): Promise<void> {
    try {
      await this.options.backend.postJson(eventsEndpoint, batch);
    } catch (error) {
      if (!(error instanceof BackendError) || error.isRetryable) throw error;
    }
  }
}

/** Usage data is expendable: a full or unreadable disk must not fail the action that recorded it. */
function ignoreStorageError(): void {}
