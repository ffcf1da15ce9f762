import { QUAD_OFFSETS, QUAD_STRIDE, UNITS_PER_BLOCK } from './sceneMesh';

const INITIAL_QUAD_CAPACITY = 64;

const { corner: CORNER, edgeU: EDGE_U, edgeV: EDGE_V, brightness: BRIGHTNESS } = QUAD_OFFSETS;

/** A growing list of quads, reused from one chunk to the next. */
export class QuadBuffer {
  private values = new Int16Array(INITIAL_QUAD_CAPACITY * QUAD_STRIDE);
  /** Equals `values.length`, which costs a getter call without a JIT. */
  private capacity = this.values.length;
  private length = 0;

  /** Appends a copy of `quad`, moved by a number of blocks. */
  addQuad(quad: Int16Array, x = 0, y = 0, z = 0): void {
    if (this.length === this.capacity) this.doubleCapacity();
    const { values, length: offset } = this;
    values.set(quad, offset);
    const cornerIndex = offset + CORNER;
    // Under Metro, each use of an imported constant is a call.
    const unitsPerBlock = UNITS_PER_BLOCK;
    values[cornerIndex]! += x * unitsPerBlock;
    values[cornerIndex + 1]! += y * unitsPerBlock;
    values[cornerIndex + 2]! += z * unitsPerBlock;
    this.length = offset + QUAD_STRIDE;
  }

  /** Multiplies each edge of the last quad together with its texture extent, so that the texture repeats. */
  repeatLastQuad(countU: number, countV: number): void {
    const { values } = this;
    const offset = this.length - QUAD_STRIDE;
    for (let component = 0; component < 4; component++) {
      values[offset + EDGE_U + component]! *= countU;
      values[offset + EDGE_V + component]! *= countV;
    }
  }

  darkenLastQuad(cornerIndex: number, factor: number): void {
    this.values[this.length - QUAD_STRIDE + BRIGHTNESS + cornerIndex]! *= factor;
  }

  /** Returns the quads and empties the buffer. */
  takeQuads(): Int16Array {
    const quads = this.values.slice(0, this.length);
    this.length = 0;
    return quads;
  }

  private doubleCapacity(): void {
    this.capacity *= 2;
    const values = new Int16Array(this.capacity);
    values.set(this.values);
    this.values = values;
  }
}
