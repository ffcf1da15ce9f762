import { useState, type ReactNode } from 'react';
import { imageBuilder } from '../../../core/builders/image/imageBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ColorFields } from './ColorFields';
import type { CroppedPhoto } from './CroppedPhoto';
import { PhotoPrompt } from './PhotoPrompt';
import { PictureFields } from './PictureFields';

/** Nearly frontal, so that the picture is recognizable while a statue's depth and a floor still show. */
const VIEW_ANGLES = { yaw: Math.PI / 9, pitch: Math.PI / 8 };

export function ImageBuilder(props: BuilderProps): ReactNode {
  const [firstPhoto, setFirstPhoto] = useState<CroppedPhoto>();
  if (!props.run && !firstPhoto) return <PhotoPrompt {...props} onCropped={setFirstPhoto} />;
  return (
    <BuilderForm
      {...props}
      builder={imageBuilder}
      viewAngles={VIEW_ANGLES}
      initialParameters={firstPhoto?.suggestedParameters}
    >
      <PictureFields initialSource={firstPhoto?.source} />
      <ColorFields />
    </BuilderForm>
  );
}
