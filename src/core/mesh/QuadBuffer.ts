import { QUAD_OFFSETS, QUAD_STRIDE, UNITS_PER_BLOCK } from './sceneMesh';

const INITIAL_QUAD_CAPACITY = 64;

const { corner: CORNER, edgeU: EDGE_U, edgeV: EDGE_V, brightness: BRIGHTNESS } = QUAD_OFFSETS;

/** A growing list of quads, reused from one chunk to the next. */
export class QuadBuffer {
  private values = new Int16Array(INITIAL_QUAD_CAPACITY * QUAD_STRIDE);
  private length = 0;

  /** Appends a copy of `quad`, moved by a number of blocks. */
  addQuad(quad: Int16Array, x = 0, y = 0, z = 0): void {
    if (this.length === this.values.length) this.doubleCapacity();
    const { values, length: offset } = this;
    values.set(quad, offset);
    values[offset + CORNER]! += x * UNITS_PER_BLOCK;
    values[offset + CORNER + 1]! += y * UNITS_PER_BLOCK;
    values[offset + CORNER + 2]! += z * UNITS_PER_BLOCK;
    this.length += QUAD_STRIDE;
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
    const values = new Int16Array(this.values.length * 2);
    values.set(this.values);
    this.values = values;
  }
}
