import { Trans, useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FULL_CROP } from '../../../core/builders/image/cropRectangle';
import { Button, Sheet, spacing } from '../../../ui';
import { CropButtons } from './CropButtons';
import type { CropSource } from './CroppedPhoto';
import { CropView } from './CropView';

export interface CropSheetProps {
  readonly isOpen: boolean;
  readonly source: CropSource | undefined;
  readonly isBusy: boolean;
  readonly onConfirm: (source: CropSource) => void;
  readonly onClose: () => void;
  readonly onClosed: () => void;
}

/** The picker's own editor is not used, because on iOS it crops only to a square. */
export function CropSheet({ source, isBusy, onConfirm, ...sheetProps }: CropSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps} title={t`Crop`} layout="fill">
      {source && <CropEditor source={source} isBusy={isBusy} onConfirm={onConfirm} />}
    </Sheet>
  );
}

interface CropEditorProps extends Pick<CropSheetProps, 'isBusy' | 'onConfirm'> {
  readonly source: CropSource;
}

function CropEditor({ source, isBusy, onConfirm }: CropEditorProps): ReactNode {
  const [crop, setCrop] = useState(source.crop);
  return (
    <>
      <CropView photo={source.photo} crop={crop} onChange={setCrop} />
      <View style={styles.actions}>
        <CropButtons onChange={setCrop} />
        <Button isDisabled={crop === FULL_CROP} onPress={() => setCrop(FULL_CROP)}>
          <Trans>Reset</Trans>
        </Button>
        <Button
          variant="primary"
          isBusy={isBusy}
          onPress={() => onConfirm({ ...source, crop })}
          style={styles.confirm}
        >
          <Trans>Use photo</Trans>
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg },
  confirm: { flexGrow: 1 },
});
