import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { recordedEventSchema, type RecordedEvent } from '../../core/api/eventsEndpoint';
import type { UuidGenerator } from '../../core/pack/uuid';
import type { FileStorage } from '../files/FileStorage';
import { decodeJson, encodeJson } from '../files/jsonFiles';

const QUEUE_PATH = 'usage/queue.json';
const MAX_QUEUED_EVENT_COUNT = 500;

const queueStateSchema = z.object({ deviceId: z.uuid(), events: z.array(recordedEventSchema) });
type QueueState = z.infer<typeof queueStateSchema>;

/** The unsent events and the random device identifier, in one file. A damaged file starts a new queue. */
export class EventQueue {
  private readonly mutex = new Mutex();
  private state: QueueState | undefined;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly createUuid: UuidGenerator,
  ) {}

  readState(): Promise<QueueState> {
    return this.mutex.runExclusive(() => this.loadState());
  }

  /** A full queue drops its oldest event. */
  appendEvent(event: RecordedEvent): Promise<void> {
    return this.updateEvents((events) => [...events, event].slice(-MAX_QUEUED_EVENT_COUNT));
  }

  removeEvents(removedEvents: readonly RecordedEvent[]): Promise<void> {
    const removedIds = new Set(removedEvents.map(({ id }) => id));
    return this.updateEvents((events) => events.filter(({ id }) => !removedIds.has(id)));
  }

  deleteState(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.state = undefined;
      return this.fileStorage.deleteEntry(QUEUE_PATH);
    });
  }

  private updateEvents(update: (events: RecordedEvent[]) => RecordedEvent[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { deviceId, events } = await this.loadState();
      this.state = { deviceId, events: update(events) };
      await this.fileStorage.writeFile(QUEUE_PATH, encodeJson(this.state));
    });
  }

  private async loadState(): Promise<QueueState> {
    this.state ??= decodeJson(await this.fileStorage.readFile(QUEUE_PATH), queueStateSchema);
    this.state ??= { deviceId: this.createUuid(), events: [] };
    return this.state;
  }
}
