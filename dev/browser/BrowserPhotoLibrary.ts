import type { RgbaImage } from '../../src/core/art/image';
import { shrinkToFit, type PixelRectangle, type PixelSize } from '../../src/core/geometry/pixelGeometry';
import type { Photo, PhotoLibrary, PhotoPickResult } from '../../src/services/photos/PhotoLibrary';
import { pickFile } from './pickFile';

/** A file input stands in for the photo picker, and a canvas for the image manipulator. */
export class BrowserPhotoLibrary implements PhotoLibrary {
  state: 'allowed' | 'denied' | 'unreadable' = 'allowed';

  async pickPhoto(): Promise<PhotoPickResult> {
    if (this.state === 'denied') return { kind: 'denied' };
    if (this.state === 'unreadable') throw new Error('Injected failure: the photo is unreadable');
    const file = await pickFile('image/*');
    if (!file) return { kind: 'cancelled' };
    return { kind: 'picked', photo: await createPhoto(file) };
  }

  async readPixels(
    photo: Photo,
    rectangle: PixelRectangle,
    { width, height }: PixelSize,
  ): Promise<RgbaImage> {
    const image = await loadImage(photo.uri);
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      image,
      rectangle.left,
      rectangle.top,
      rectangle.width,
      rectangle.height,
      0,
      0,
      width,
      height,
    );
    return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data) };
  }

  async decodeImage(bytes: Uint8Array, maxSize: number): Promise<RgbaImage> {
    const photo = await createPhoto(new Blob([bytes.slice()]));
    const outputSize = shrinkToFit(photo, { width: maxSize, height: maxSize });
    return this.readPixels(photo, { ...photo, left: 0, top: 0 }, outputSize);
  }

  /** Acts as a user who allows access in the system settings. */
  async openSettings(): Promise<void> {
    this.state = 'allowed';
  }
}

async function createPhoto(blob: Blob): Promise<Photo> {
  const uri = URL.createObjectURL(blob);
  const { naturalWidth, naturalHeight } = await loadImage(uri);
  return { uri, width: naturalWidth, height: naturalHeight };
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}
