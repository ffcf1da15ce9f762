import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, IconButton, radius, spacing, Text, useCopyText } from '../../ui';

const COMMAND_NAME = '/function';

export function CopyableCommand({ functionName }: { readonly functionName: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const copyText = useCopyText();
  const command = `${COMMAND_NAME} ${functionName}`;

  return (
    <View style={styles.row}>
      <Text variant="code" color="identifier" selectable style={styles.command}>
        <Text variant="code" color="command">
          {COMMAND_NAME}
        </Text>{' '}
        {functionName}
      </Text>
      <IconButton icon={Copy} variant="tonal" label={t`Copy ${command}`} onPress={() => copyText(command)} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  command: { flex: 1 },
}));
