import JSZip from 'jszip';
import type { AsyncTask } from '../../scheduler';
import { iterateZipStream, joinChunks } from '../iterateZipStream';
import type { PackFiles } from '../packFiles';

/** Without a JIT, level 6 takes about three times as long as level 1. */
const DEFLATE_LEVEL = 1;
const COMPRESSED_FORMAT_PATTERN = /\.(png|jpe?g|ogg|fsb|zip)$/i;
/** Deflate takes over 1 ms to start for each file without a JIT, and saves few bytes in a smaller file. */
const MIN_DEFLATED_SIZE = 1024;

export async function* writeArchive(files: PackFiles): AsyncTask<Uint8Array> {
  const zip = new JSZip();
  for (const [path, bytes] of files) {
    const isStored = bytes.length < MIN_DEFLATED_SIZE || COMPRESSED_FORMAT_PATTERN.test(path);
    zip.file(path, bytes, {
      compression: isStored ? 'STORE' : 'DEFLATE',
      compressionOptions: { level: DEFLATE_LEVEL },
      createFolders: false,
    });
    yield;
  }
  const chunks: Uint8Array[] = [];
  for await (const { bytes, progress } of iterateZipStream(
    zip.generateInternalStream({ type: 'uint8array' }),
  )) {
    chunks.push(bytes);
    yield progress;
  }
  return joinChunks(chunks);
}
