import type { Block } from '../../catalog/block';
import { getBoxUnion, getBoxVolume, type Box, type Vector3 } from '../../geometry/box';
import { MAX_BLOCK_COUNT, MAX_CHUNK_COUNT } from '../previewLimits';
import { AIR_PALETTE_INDEX, Chunk, getCellIndex } from './Chunk';
import { splitBoxByChunk } from './splitBoxByChunk';

export const AIR: Block = { id: 'air', states: {} };

/** The step index of blocks that no command placed. */
const NO_STEP_INDEX = -1;

/** The game's world border. Chunk keys are unique for |x| and |z| up to this, and |y| below 512. */
export const MAX_HORIZONTAL_COORDINATE = 30_000_000;

const MAX_PALETTE_LENGTH = 2 ** 16;

export type BlockFilter = (paletteIndex: number) => boolean;

/** A sparse grid of blocks. All coordinates are integers. */
export class World {
  /** Index 0 is air. An entry stays after its last block is removed. */
  readonly palette: Block[] = [AIR];
  /** The number of blocks that are not air. */
  blockCount = 0;
  /** The number of writes refused because the world was at its block, chunk or palette limit. */
  refusedWriteCount = 0;

  private readonly chunkByKey = new Map<number, Chunk>();
  private readonly paletteIndexByKey = new Map([[getBlockKey(AIR), AIR_PALETTE_INDEX]]);

  /** Returns the chunks that hold at least one block. */
  getChunks(): Chunk[] {
    return [...this.chunkByKey.values()];
  }

  getChunk(chunkX: number, chunkY: number, chunkZ: number): Chunk | undefined {
    return this.chunkByKey.get(getChunkKey(chunkX, chunkY, chunkZ));
  }

  getPaletteIndex(x: number, y: number, z: number): number {
    return this.getChunk(x >> 4, y >> 4, z >> 4)?.paletteIndexes[getCellIndex(x, y, z)] ?? AIR_PALETTE_INDEX;
  }

  getBlock({ x, y, z }: Vector3): Block {
    return this.palette[this.getPaletteIndex(x, y, z)] ?? AIR;
  }

  /** Returns the index of the step that placed the block at a position, or NO_STEP_INDEX. */
  getStepIndex({ x, y, z }: Vector3): number {
    if (this.getPaletteIndex(x, y, z) === AIR_PALETTE_INDEX) return NO_STEP_INDEX;
    return this.getChunk(x >> 4, y >> 4, z >> 4)?.stepIndexes[getCellIndex(x, y, z)] ?? NO_STEP_INDEX;
  }

  /** Returns the smallest box around all blocks, or undefined when there are none. */
  getBounds(): Box | undefined {
    const chunkBounds = this.getChunks().map((chunk) => chunk.getBounds());
    return chunkBounds.length === 0 ? undefined : chunkBounds.reduce(getBoxUnion);
  }

  /** Returns the palette index of `block`, adding it when it is new. A full palette yields air. */
  addToPalette(block: Block): number {
    if (block.id === AIR.id) return AIR_PALETTE_INDEX;
    const key = getBlockKey(block);
    const existingIndex = this.paletteIndexByKey.get(key);
    if (existingIndex !== undefined) return existingIndex;
    if (this.palette.length === MAX_PALETTE_LENGTH) {
      this.refusedWriteCount++;
      return AIR_PALETTE_INDEX;
    }
    this.paletteIndexByKey.set(key, this.palette.length);
    return this.palette.push(block) - 1;
  }

  setBlock({ x, y, z }: Vector3, block: Block): void {
    this.writeCell(x, y, z, this.addToPalette(block), NO_STEP_INDEX);
  }

  fillBox(box: Box, block: Block): void {
    const paletteIndex = this.addToPalette(block);
    for (const part of splitBoxByChunk(box)) this.writeChunkPart(part, paletteIndex, NO_STEP_INDEX);
  }

  writeCell(x: number, y: number, z: number, paletteIndex: number, stepIndex: number): void {
    const chunk = this.getChunkForWrite(x, y, z, paletteIndex);
    if (chunk === undefined) return;
    this.writeCellWithinLimit(chunk, getCellIndex(x, y, z), paletteIndex, stepIndex);
    if (chunk.blockCount === 0) this.deleteChunk(chunk);
  }

  /**
   * Writes a box that lies in one chunk: all its cells, or those whose palette index `filter` accepts.
   * Returns the number of rows or cells that it visited, as a measure of the work done.
   */
  writeChunkPart(part: Box, paletteIndex: number, stepIndex: number, filter?: BlockFilter): number {
    const { x, y, z } = part.min;
    const isAllAir = filter !== undefined && this.getChunk(x >> 4, y >> 4, z >> 4) === undefined;
    if (isAllAir && !filter(AIR_PALETTE_INDEX)) return 1;
    const chunk = this.getChunkForWrite(x, y, z, paletteIndex);
    if (chunk === undefined) return 1;

    const mayExceedLimit =
      paletteIndex !== AIR_PALETTE_INDEX && this.blockCount + getBoxVolume(part) > MAX_BLOCK_COUNT;
    const visitCount =
      mayExceedLimit || (filter !== undefined && !isAllAir)
        ? this.writeCells(chunk, part, paletteIndex, stepIndex, filter)
        : this.writeRows(chunk, part, paletteIndex, stepIndex);
    if (chunk.blockCount === 0) this.deleteChunk(chunk);
    return visitCount;
  }

  private writeRows(chunk: Chunk, { min, max }: Box, paletteIndex: number, stepIndex: number): number {
    const rowLength = max.x - min.x + 1;
    for (let y = min.y; y <= max.y; y++) {
      for (let z = min.z; z <= max.z; z++) {
        this.blockCount += chunk.writeRow(getCellIndex(min.x, y, z), rowLength, paletteIndex, stepIndex);
      }
    }
    return (max.y - min.y + 1) * (max.z - min.z + 1);
  }

  private writeCells(
    chunk: Chunk,
    part: Box,
    paletteIndex: number,
    stepIndex: number,
    filter?: BlockFilter,
  ): number {
    const { min, max } = part;
    for (let y = min.y; y <= max.y; y++) {
      for (let z = min.z; z <= max.z; z++) {
        const lastCellIndex = getCellIndex(max.x, y, z);
        for (let cellIndex = getCellIndex(min.x, y, z); cellIndex <= lastCellIndex; cellIndex++) {
          if (filter?.(chunk.paletteIndexes[cellIndex]!) === false) continue;
          this.writeCellWithinLimit(chunk, cellIndex, paletteIndex, stepIndex);
        }
      }
    }
    return getBoxVolume(part);
  }

  private writeCellWithinLimit(
    chunk: Chunk,
    cellIndex: number,
    paletteIndex: number,
    stepIndex: number,
  ): void {
    const exceedsLimit =
      this.blockCount >= MAX_BLOCK_COUNT &&
      paletteIndex !== AIR_PALETTE_INDEX &&
      chunk.paletteIndexes[cellIndex] === AIR_PALETTE_INDEX;
    if (exceedsLimit) this.refusedWriteCount++;
    else this.blockCount += chunk.writeCell(cellIndex, paletteIndex, stepIndex);
  }

  /** Returns undefined when the write would change nothing or a limit forbids another chunk. */
  private getChunkForWrite(x: number, y: number, z: number, paletteIndex: number): Chunk | undefined {
    const key = getChunkKey(x >> 4, y >> 4, z >> 4);
    const existingChunk = this.chunkByKey.get(key);
    if (existingChunk !== undefined || paletteIndex === AIR_PALETTE_INDEX) return existingChunk;
    if (this.chunkByKey.size >= MAX_CHUNK_COUNT || this.blockCount >= MAX_BLOCK_COUNT) {
      this.refusedWriteCount++;
      return undefined;
    }
    const chunk = new Chunk(x >> 4, y >> 4, z >> 4);
    this.chunkByKey.set(key, chunk);
    return chunk;
  }

  private deleteChunk({ chunkX, chunkY, chunkZ }: Chunk): void {
    this.chunkByKey.delete(getChunkKey(chunkX, chunkY, chunkZ));
  }
}

/** Packs 22 bits of x, 22 bits of z and 6 bits of y into a safe integer. */
export function getChunkKey(chunkX: number, chunkY: number, chunkZ: number): number {
  return (chunkX * 0x400000 + chunkZ) * 0x40 + chunkY;
}

export function getBlockKey({ id, states }: Block): string {
  const stateTexts = Object.entries(states).map(([name, value]) => `${name}=${value}`);
  return `${id}[${stateTexts.sort().join(',')}]`;
}
