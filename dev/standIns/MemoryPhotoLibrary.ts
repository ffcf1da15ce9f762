import { decodePng } from '../../src/core/art/decodePng';
import type { RgbaImage } from '../../src/core/art/image';
import type { PixelRectangle, PixelSize } from '../../src/core/geometry/pixelGeometry';
import type { Photo, PhotoLibrary, PhotoPickResult } from '../../src/services/photos/PhotoLibrary';

/** Every photo in this library is plain white. */
export class MemoryPhotoLibrary implements PhotoLibrary {
  /** What the picker returns. An error stands for an unreadable image. */
  pickResult: PhotoPickResult | Error = { kind: 'cancelled' };
  hasOpenedSettings = false;

  async pickPhoto(): Promise<PhotoPickResult> {
    if (this.pickResult instanceof Error) throw this.pickResult;
    return this.pickResult;
  }

  async readPixels(
    _photo: Photo,
    _rectangle: PixelRectangle,
    { width, height }: PixelSize,
  ): Promise<RgbaImage> {
    return { width, height, data: new Uint8Array(width * height * 4).fill(255) };
  }

  /** Reads only PNG, and does not scale. */
  async decodeImage(bytes: Uint8Array): Promise<RgbaImage> {
    return decodePng(bytes);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
