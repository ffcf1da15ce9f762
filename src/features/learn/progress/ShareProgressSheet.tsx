import { Trans, useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../services/Services';
import { Button, createStyles, Notice, radius, Sheet, spacing, Text, TextField } from '../../../ui';
import { formatProgressSummary } from './describeProgress';
import { useProgressTable } from './useProgress';

interface ShareProgressSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

const MAX_NAME_LENGTH = 40;

export function ShareProgressSheet({ isOpen, onClose }: ShareProgressSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { sharing } = useServices();
  const [learnerName, setLearnerName] = useState('');
  const summary = formatProgressSummary(i18n, useProgressTable(), learnerName);
  const share = useMutation({
    mutationFn: () => sharing.shareText(summary),
    onSuccess: onClose,
  });
  return (
    <Sheet
      isOpen={isOpen}
      title={t`Share progress`}
      onClose={onClose}
      footer={
        <Button variant="primary" icon={Share} isBusy={share.isPending} onPress={share.mutate}>
          <Trans>Share</Trans>
        </Button>
      }
    >
      {share.isError && <Notice tone="error">{t`Couldn’t share that. Try again.`}</Notice>}
      <TextField
        label={t`Your name`}
        hint={t`So your teacher knows who it’s from. The app doesn’t keep it.`}
        maxLength={MAX_NAME_LENGTH}
        value={learnerName}
        onChangeText={setLearnerName}
      />
      <View style={styles.summary}>
        <Text variant="bodySmall" selectable>
          {summary}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
