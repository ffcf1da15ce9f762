import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { Zlib } from 'fflate';
import type { Task } from '../scheduler';
import type { RgbaImage } from './image';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** 8 bits per channel, RGBA, deflate, per-row filters, no interlacing. */
const FORMAT_FIELDS = [8, 6, 0, 0, 0];
const NO_FILTER = 0;
/** Without a flush, fflate collects the first 96 KB and compresses them at once, in 60 ms without a JIT. */
const BYTES_PER_FLUSH = 16_384;

/** Encodes row by row. fast-png cannot yield, and takes 300 ms for a card picture without a JIT. */
export function* encodePng({ width, height, data }: RgbaImage): Task<Uint8Array> {
  const header = concatBytes(encodeUint32(width), encodeUint32(height), Uint8Array.from(FORMAT_FIELDS));
  const chunks = [encodeChunk('IHDR', header)];
  const compressor = new Zlib({ level: 1 }, (bytes) => chunks.push(encodeChunk('IDAT', bytes)));
  const rowLength = data.length / height;
  const rowsPerFlush = Math.ceil(BYTES_PER_FLUSH / rowLength);
  for (let y = 0; y < height; y++) {
    if (y > 0 && y % rowsPerFlush === 0) compressor.flush();
    const row = data.subarray(y * rowLength, (y + 1) * rowLength);
    compressor.push(concatBytes(Uint8Array.of(NO_FILTER), row), y === height - 1);
    yield;
  }
  return concatBytes(Uint8Array.from(PNG_SIGNATURE), ...chunks, encodeChunk('IEND', new Uint8Array()));
}

function encodeChunk(type: string, content: Uint8Array): Uint8Array {
  const body = concatBytes(utf8ToBytes(type), content);
  return concatBytes(encodeUint32(content.length), body, encodeUint32(computeCrc32(body)));
}

function encodeUint32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(Uint32Array.BYTES_PER_ELEMENT));
  view.setUint32(0, value);
  return new Uint8Array(view.buffer);
}
