import type JSZip from 'jszip';

export interface ZipChunk {
  readonly bytes: Uint8Array;
  /** In [0, 1]. */
  readonly progress: number;
}

/**
 * Pulls chunks from a JSZip stream, which stays paused until the consumer asks for more. Left running,
 * JSZip schedules itself with setImmediate, which never releases the thread on a phone.
 */
export async function* iterateZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
): AsyncGenerator<ZipChunk, void, void> {
  const pendingChunks: ZipChunk[] = [];
  let streamError: Error | undefined;
  let hasEnded = false;
  let notifyConsumer = (): void => {};

  stream.on('data', (bytes, { percent }) => {
    pendingChunks.push({ bytes, progress: percent / 100 });
    stream.pause();
    notifyConsumer();
  });
  stream.on('error', (error) => {
    streamError = error;
    notifyConsumer();
  });
  stream.on('end', () => {
    hasEnded = true;
    notifyConsumer();
  });

  while (pendingChunks.length > 0 || !hasEnded) {
    if (streamError) throw streamError;
    const chunk = pendingChunks.shift();
    if (chunk) {
      yield chunk;
    } else {
      await new Promise<void>((resolve) => {
        notifyConsumer = resolve;
        stream.resume();
      });
    }
  }
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
