import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmDialogProps extends Pick<
  SheetProps,
  'isOpen' | 'title' | 'onClose' | 'onClosed' | 'children'
> {
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
  /** The caller closes the dialog, so that it can stay open after a failure. */
  readonly onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useLingui();
  const footer = (
    <View style={styles.buttons}>
      <Button onPress={sheetProps.onClose} style={styles.button}>
        {cancelLabel ?? t`Cancel`}
      </Button>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.button}
      >
        {confirmLabel}
      </Button>
    </View>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
