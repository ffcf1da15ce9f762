import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { StateArtwork } from './StateArtwork';
import { Text } from './Text';
import { size, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface LoadingStateProps {
  /** An image from `artwork.ts`, for a state that fills the screen. */
  readonly artwork?: number;
  readonly label: string;
  /** In [0, 1]. Until it exceeds 0, a spinner shows. */
  readonly progress?: number;
  readonly onCancel?: () => void;
}

export function LoadingState({ artwork, label, progress = 0, onCancel }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {artwork !== undefined && <StateArtwork source={artwork} />}
      <View style={styles.indicator}>
        {progress === 0 ? (
          <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
        ) : (
          <ProgressBar label={label} progress={progress} />
        )}
      </View>
      <Text color="textMuted" align="center">
        {label}
      </Text>
      {onCancel && (
        <Button onPress={onCancel} style={styles.cancelButton}>
          <Trans>Cancel</Trans>
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  indicator: { height: size.touchTarget, justifyContent: 'center' },
  cancelButton: { alignSelf: 'center' },
});
