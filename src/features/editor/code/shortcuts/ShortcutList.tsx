import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { createStyles, radius, spacing, Text } from '../../../../ui';
import { listShortcuts } from './shortcuts';

/** The cheat sheet. */
export function ShortcutList(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const hasCommandKey = Platform.OS === 'ios';
  return (
    <View style={styles.container}>
      <View role="list" tabIndex={0} style={styles.container}>
        {listShortcuts(hasCommandKey ? '⌘' : 'Ctrl').map(({ id, label, keyNames }) => (
          <View key={id} role="listitem" accessible style={styles.row}>
            <Text variant="row" style={styles.label}>
              {t(label)}
            </Text>
            {keyNames.map((keyName) => (
              <View key={keyName} style={styles.keyCap}>
                <Text variant="captionStrong" align="center">
                  {keyName}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      {hasCommandKey && (
        <Text variant="caption" color="textMuted">
          {t`If your device keeps a ⌘ shortcut for itself, hold Ctrl instead.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  keyCap: {
    minWidth: spacing.xxl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
