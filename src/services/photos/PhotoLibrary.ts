import type { RgbaImage } from '../../core/art/image';
import type { PixelRectangle, PixelSize } from '../../core/geometry/pixelGeometry';

/** A local image. Its size is in pixels, after its EXIF orientation is applied. */
export interface Photo extends PixelSize {
  readonly uri: string;
}

export type PhotoPickResult =
  | { readonly kind: 'picked'; readonly photo: Photo }
  | { readonly kind: 'cancelled' }
  | { readonly kind: 'denied' };

/** The user's photos. Everything happens on the device. */
export interface PhotoLibrary {
  /** Shows the system's picker. Rejects when the chosen image is unreadable. */
  pickPhoto(): Promise<PhotoPickResult>;

  /** Returns `rectangle` of the photo, scaled to `outputSize`. Rejects when the image is unreadable. */
  readPixels(photo: Photo, rectangle: PixelRectangle, outputSize: PixelSize): Promise<RgbaImage>;

  /** Decodes an image file, scaled down so that no side exceeds `maxSize`. Rejects when it is unreadable. */
  decodeImage(bytes: Uint8Array, maxSize: number): Promise<RgbaImage>;

  /** Opens the app's page in the system settings, where the user can allow access. */
  openSettings(): Promise<void>;
}
