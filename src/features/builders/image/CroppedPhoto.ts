import type { Crop } from '../../../core/builders/image/cropRectangle';
import type { ImageParameters } from '../../../core/builders/image/imageParameters';
import type { Photo } from '../../../services/photos/PhotoLibrary';

/** Kept while the builder is open, so that a crop can be widened again. A saved run has only the result. */
export interface CropSource {
  readonly photo: Photo;
  readonly crop: Crop;
}

export interface CroppedPhoto {
  readonly source: CropSource;
  /** The cropped picture, with settings that suit it. */
  readonly suggestedParameters: ImageParameters;
}
