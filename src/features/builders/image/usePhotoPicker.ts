import { useMutation } from '@tanstack/react-query';
import { FULL_CROP, getCropRectangle } from '../../../core/builders/image/cropRectangle';
import { MAX_PICTURE_SIZE } from '../../../core/builders/image/encodedPicture';
import { suggestImageParameters } from '../../../core/builders/image/suggestImageParameters';
import { shrinkToFit } from '../../../core/geometry/pixelGeometry';
import { runTask } from '../../../core/scheduler';
import { useServices } from '../../../services/Services';
import { useDialog, useTaskControl } from '../../../ui';
import type { CroppedPhoto, CropSource } from './CroppedPhoto';
import type { CropSheetProps } from './CropSheet';

export type PhotoFailure = 'denied' | 'unreadable';

interface PhotoPicker {
  readonly pickPhoto: () => void;
  readonly cropPhoto: (source: CropSource) => void;
  readonly isPicking: boolean;
  /** From the last attempt. */
  readonly failure: PhotoFailure | undefined;
  readonly cropSheet: CropSheetProps;
}

/** Picks a photo, lets the user crop it, and reads the result. */
export function usePhotoPicker(onCropped: (photo: CroppedPhoto) => void): PhotoPicker {
  const { photoLibrary } = useServices();
  const { createTaskOptions, cancelTask } = useTaskControl();
  const dialog = useDialog<CropSource>();
  const reading = useMutation({ mutationFn: readCrop, onSettled: dialog.closeDialog });
  const picking = useMutation({
    mutationFn: () => photoLibrary.pickPhoto(),
    onSuccess: (result) => {
      if (result.kind === 'picked') cropPhoto({ photo: result.photo, crop: FULL_CROP });
    },
  });

  function cropPhoto(source: CropSource): void {
    reading.reset();
    dialog.openDialog(source);
  }

  async function readCrop(source: CropSource): Promise<CroppedPhoto | undefined> {
    const { signal } = createTaskOptions();
    const rectangle = getCropRectangle(source.crop, source.photo);
    const image = await photoLibrary.readPixels(
      source.photo,
      rectangle,
      shrinkToFit(rectangle, MAX_PICTURE_SIZE),
    );
    const outcome = await runTask(suggestImageParameters(image), { signal });
    return outcome.kind === 'completed' ? { source, suggestedParameters: outcome.result } : undefined;
  }

  function getFailure(): PhotoFailure | undefined {
    if (picking.data?.kind === 'denied') return 'denied';
    return picking.isError || reading.isError ? 'unreadable' : undefined;
  }

  return {
    pickPhoto: picking.mutate,
    cropPhoto,
    isPicking: picking.isPending,
    failure: getFailure(),
    cropSheet: {
      isOpen: dialog.isOpen,
      source: dialog.value,
      isBusy: reading.isPending,
      onConfirm: reading.mutate,
      onClose: () => {
        cancelTask();
        dialog.closeDialog();
      },
      // `onCropped` may unmount the sheet, so it waits for the closing animation.
      onClosed: () => reading.data && onCropped(reading.data),
    },
  };
}
