import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../../store';
import { ConfirmDialog, IconButton, ListRow, Notice, radius, size, spacing } from '../../../ui';
import { UNSAVED_CHANGES_MESSAGE, useProjectRepository } from '../../storage';
import { getBuilderEntry } from '../builderEntries';
import { getParametersFileName, type BuilderRun } from '../runs/BuilderRun';

interface RunRowProps {
  readonly run: BuilderRun;
  readonly functionName: string;
  readonly onPress: () => void;
}

export function RunRow({ run, functionName, onPress }: RunRowProps): ReactNode {
  const { t } = useLingui();
  const store = useAppStore();
  const repository = useProjectRepository();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, cover } = getBuilderEntry(run.kind);
  const removal = useMutation({
    mutationFn: () => repository.saveAttachment(run.projectId, getParametersFileName(run.id), undefined),
    onSuccess: () => store.delRow('builderRuns', run.id),
  });

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={t(title)}
          subtitle={functionName}
          leading={<Image source={cover} alt="" contentFit="cover" style={styles.cover} />}
          onPress={onPress}
        />
      </View>
      <IconButton icon={X} label={t`Remove ${functionName}`} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t`Remove from this list?`}
        message={t`Its commands stay in the pack, but you can’t open it in the builder again.`}
        confirmLabel={t`Remove`}
        isDestructive
        isBusy={removal.isPending}
        onConfirm={removal.mutate}
        onClose={() => setIsDialogOpen(false)}
      >
        {removal.isError && <Notice tone="error">{t(UNSAVED_CHANGES_MESSAGE)}</Notice>}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: { flex: 1 },
  cover: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.small },
});
