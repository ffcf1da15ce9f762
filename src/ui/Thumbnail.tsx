import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { encodeImageUri, type RgbaImage } from '../core/art';
import { runTask, type Task } from '../core/scheduler';

interface ThumbnailProps {
  /** Identifies what `renderImage` draws. */
  readonly cacheKey: string;
  /** In points. */
  readonly size: number;
  readonly renderImage: (pixelSize: number) => Task<RgbaImage>;
}

const PIXELS_PER_POINT = 2;

let previousRequest: Promise<unknown> = Promise.resolve();

/** A small, decorative image that is drawn on first use. It keeps its space while it is being drawn. */
export function Thumbnail({ cacheKey, size, renderImage }: ThumbnailProps): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', cacheKey, size],
    queryFn: ({ signal }) => enqueueRendering(renderImage(Math.round(size * PIXELS_PER_POINT)), signal),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return (
    <Image
      source={uri}
      recyclingKey={cacheKey}
      alt=""
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}

/**
 * Resolves to a data URI, or to null when `signal` aborts first. Requests run one at a time with the thread
 * released between them, so that a list of new thumbnails does not stall typing.
 */
function enqueueRendering(task: Task<RgbaImage>, signal: AbortSignal): Promise<string | null> {
  const request = Promise.allSettled([previousRequest]).then(async () => {
    if (signal.aborted) return null;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const outcome = await runTask(task, { signal });
    return outcome.kind === 'completed' ? encodeImageUri(outcome.result) : null;
  });
  previousRequest = request;
  return request;
}
