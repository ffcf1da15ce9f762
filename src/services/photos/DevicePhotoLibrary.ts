import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { decodePng } from '../../core/art/decodePng';
import type { RgbaImage } from '../../core/art/image';
import type { PixelRectangle, PixelSize } from '../../core/geometry/pixelGeometry';
import type { Photo, PhotoLibrary, PhotoPickResult } from './PhotoLibrary';

/** In pixels. Enough for the smallest crop, and it keeps a 48-megapixel photo from exhausting memory. */
const MAX_PHOTO_SIZE = 1536;

export class DevicePhotoLibrary implements PhotoLibrary {
  async pickPhoto(): Promise<PhotoPickResult> {
    let result: ImagePickerResult;
    try {
      result = await launchImageLibraryAsync({ mediaTypes: 'images', shouldDownloadFromNetwork: true });
    } catch (error) {
      // The system pickers normally need no permission, so it is checked only after a failure.
      const { status } = await getMediaLibraryPermissionsAsync();
      if (status === PermissionStatus.DENIED) return { kind: 'denied' };
      throw error;
    }
    const asset = result.assets?.[0];
    if (!asset) return { kind: 'cancelled' };

    // The copy is upright, so crop coordinates do not depend on the photo's EXIF orientation.
    const context = ImageManipulator.manipulate(asset.uri, {
      maxWidth: MAX_PHOTO_SIZE,
      maxHeight: MAX_PHOTO_SIZE,
    });
    return { kind: 'picked', photo: await savePng(context) };
  }

  async readPixels(
    { uri }: Photo,
    { left, top, width, height }: PixelRectangle,
    outputSize: PixelSize,
  ): Promise<RgbaImage> {
    const context = ImageManipulator.manipulate(uri)
      .crop({ originX: left, originY: top, width, height })
      .resize(outputSize);
    return renderPixels(context);
  }

  async decodeImage(bytes: Uint8Array, maxSize: number): Promise<RgbaImage> {
    // The name is new each time, because an image loader may cache by URI.
    const file = new File(Paths.cache, `decoded-image-${Date.now()}`);
    await file.write(bytes);
    const context = ImageManipulator.manipulate(file.uri, { maxWidth: maxSize, maxHeight: maxSize });
    return renderPixels(context).finally(() => file.delete());
  }

  openSettings(): Promise<void> {
    return openSettings();
  }
}

/** The manipulator has no access to pixels, so they pass through a PNG file. */
async function renderPixels(context: ImageManipulatorContext): Promise<RgbaImage> {
  const file = new File((await savePng(context)).uri);
  return decodePng(await file.bytes().finally(() => file.delete()));
}

/** Writes the result to the cache directory, and releases the native bitmaps. */
async function savePng(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
}
