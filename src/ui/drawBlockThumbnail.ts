import { encodeImageUri } from '../core/art';
import { renderBlockThumbnail } from '../core/mesh';
import { runTask } from '../core/scheduler';

let previousRequest: Promise<unknown> = Promise.resolve();

/**
 * Resolves to a data URI, or to null when `signal` aborts first. Requests run one at a time with the thread
 * released between them, so that a list of new thumbnails does not stall typing.
 */
export function drawBlockThumbnail(
  blockId: string,
  pixelSize: number,
  signal: AbortSignal,
): Promise<string | null> {
  const request = Promise.allSettled([previousRequest]).then(async () => {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const outcome = await runTask(renderBlockThumbnail(blockId, pixelSize), { signal });
    return outcome.kind === 'completed' ? encodeImageUri(outcome.result) : null;
  });
  previousRequest = request;
  return request;
}
