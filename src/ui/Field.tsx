import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  /** Replaces the hint. */
  readonly error?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + spacing.xxs } });
