import { runTask, type Task } from '../../../core/scheduler';

type CreateRenderTask = () => Task<Uint8Array>;

export const IDLE_DELAY_MS = 10_000;

/** Renders and saves the latest scheduled picture, once the scene has stopped changing or on `flush`. */
export class ThumbnailSaver {
  private createPendingTask: CreateRenderTask | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private controller: AbortController | undefined;

  constructor(private readonly savePng: (pngBytes: Uint8Array) => Promise<void>) {}

  schedule(createTask: CreateRenderTask): void {
    this.controller?.abort();
    clearTimeout(this.timer);
    this.createPendingTask = createTask;
    this.timer = setTimeout(() => void this.flush(), IDLE_DELAY_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    const createTask = this.createPendingTask;
    if (createTask === undefined) return;
    this.createPendingTask = undefined;
    this.controller = new AbortController();
    try {
      const outcome = await runTask(createTask(), { signal: this.controller.signal });
      if (outcome.kind === 'completed') await this.savePng(outcome.result);
    } catch {
      // The card keeps its previous picture, and the next preview saves another.
    }
  }
}
