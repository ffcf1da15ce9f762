import type JSZip from 'jszip';

/** React Native and Node provide it, and JSZip installs it in a browser. */
declare function setImmediate(callback: () => void): unknown;

export interface ZipChunk {
  /** Empty while JSZip holds back the output of a file that it is still compressing. */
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
  const pendingChunks: Uint8Array[] = [];
  let progress = 0;
  let streamError: Error | undefined;
  let hasEnded = false;

  stream.on('data', (bytes, { percent }) => {
    pendingChunks.push(bytes);
    progress = percent / 100;
  });
  stream.on('error', (error) => (streamError = error));
  stream.on('end', () => (hasEnded = true));

  while (!hasEnded) {
    // JSZip resumes in one setImmediate callback, and processes 16 KB of input in the next.
    stream.resume();
    await waitForImmediate();
    await waitForImmediate();
    stream.pause();
    if (streamError) throw streamError;
    if (pendingChunks.length === 0) yield { bytes: new Uint8Array(), progress };
    for (const bytes of pendingChunks.splice(0)) yield { bytes, progress };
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

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
