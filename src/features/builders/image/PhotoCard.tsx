import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { encodeImageUri } from '../../../core/art';
import { FULL_CROP } from '../../../core/builders/image/cropRectangle';
import { decodePicture, type EncodedPicture } from '../../../core/builders/image/encodedPicture';
import type { ImageParameters } from '../../../core/builders/image/imageParameters';
import { runTaskSync } from '../../../core/scheduler';
import { useServices } from '../../../services/Services';
import { Button, Card, createStyles, Divider, Notice, radius, spacing } from '../../../ui';
import { SwitchField } from '../form/SwitchField';
import type { CropSource } from './CroppedPhoto';
import { CropSheet } from './CropSheet';
import { PHOTO_FAILURE_MESSAGES } from './photoFailureMessages';
import { usePhotoPicker } from './usePhotoPicker';
import type { Subject } from './useSubject';

interface PhotoCardProps {
  readonly subject: Subject;
  /** Undefined for a reopened run. */
  readonly initialSource: CropSource | undefined;
}

export function PhotoCard({ subject, initialSource }: PhotoCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { photoLibrary } = useServices();
  const { control, getValues, setValue } = useFormContext<ImageParameters>();
  const [source, setSource] = useState(initialSource);
  const { pickPhoto, cropPhoto, isPicking, failure, cropSheet } = usePhotoPicker((photo) => {
    setSource(photo.source);
    setValue('picture', photo.suggestedParameters.picture, { shouldDirty: true });
  });
  const settingsAction = { label: t`Open Settings`, onPress: () => photoLibrary.openSettings() };

  return (
    <>
      {failure && (
        <Notice tone="error" action={failure === 'denied' ? settingsAction : undefined}>
          {t(PHOTO_FAILURE_MESSAGES[failure])}
        </Notice>
      )}
      <Card>
        <View style={styles.row}>
          <View style={styles.thumbnailFrame}>
            <Image
              source={subject.kind === 'found' ? subject.thumbnailUri : undefined}
              alt=""
              cachePolicy="none"
              contentFit="contain"
              style={styles.thumbnail}
            />
          </View>
          <View style={styles.actions}>
            <Button
              icon={Crop}
              onPress={() => cropPhoto(source ?? createCropSource(getValues('picture')))}
              style={styles.action}
            >
              <Trans>Crop</Trans>
            </Button>
            <Button icon={ImagePlus} isBusy={isPicking} onPress={pickPhoto} style={styles.action}>
              <Trans>New photo</Trans>
            </Button>
          </View>
        </View>
        <Divider />
        <SwitchField control={control} name="removesBackground" title={t`Leave out a plain background`} />
      </Card>
      {subject.kind === 'empty' && (
        <Notice tone="warning">
          <Trans>Nothing is left to build. Keep the background, or choose another photo.</Trans>
        </Notice>
      )}
      <CropSheet {...cropSheet} />
    </>
  );
}

function createCropSource(picture: EncodedPicture): CropSource {
  const uri = encodeImageUri(runTaskSync(decodePicture(picture)));
  return { photo: { uri, width: picture.width, height: picture.height }, crop: FULL_CROP };
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  thumbnailFrame: {
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  thumbnail: { width: spacing.xxxl, height: spacing.xxxl },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
