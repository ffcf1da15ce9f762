import { useState, type ReactNode } from 'react';
import { imageBuilder } from '../../../core/builders/image/imageBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ColorFields } from './ColorFields';
import type { CroppedPhoto } from './CroppedPhoto';
import { PhotoPrompt } from './PhotoPrompt';
import { PictureFields } from './PictureFields';

export function ImageBuilder(props: BuilderProps): ReactNode {
  const [firstPhoto, setFirstPhoto] = useState<CroppedPhoto>();
  if (!props.run && !firstPhoto) return <PhotoPrompt {...props} onCropped={setFirstPhoto} />;
  return (
    <BuilderForm {...props} builder={imageBuilder} initialParameters={firstPhoto?.suggestedParameters}>
      <PictureFields initialSource={firstPhoto?.source} />
      <ColorFields />
    </BuilderForm>
  );
}
