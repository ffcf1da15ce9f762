import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, spacing } from '../../../ui';

interface RestartButtonProps {
  /** The Lab's title. */
  readonly title: string;
  /** Floats in the card's top right corner, over the cover. */
  readonly isFloating: boolean;
  readonly onPress: () => void;
}

export function RestartButton({ title, isFloating, onPress }: RestartButtonProps): ReactNode {
  const { t } = useLingui();
  return (
    <IconButton
      variant={isFloating ? 'surface' : 'ghost'}
      icon={RotateCcw}
      label={t`Start “${title}” again`}
      onPress={onPress}
      style={isFloating && styles.floating}
    />
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute', top: spacing.sm, right: spacing.sm } });
