import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportCheck } from '../../core/pack/export/exportCheck';
import { Icon, radius, size, spacing, Text, TONE_COLORS, useHasLargeText, useTheme } from '../../ui';

export interface CheckRowProps {
  readonly title: string;
  readonly status: ExportCheck['status'];
  readonly description?: string;
  readonly action?: ReactNode;
  readonly children?: ReactNode;
}

const STATUS_MARKS = {
  pass: { icon: Check, tone: 'accent', label: msg`Passed` },
  warning: { icon: TriangleAlert, tone: 'warning', label: msg`Warning` },
  fail: { icon: X, tone: 'error', label: msg`Failed` },
  skipped: { icon: Minus, tone: 'neutral', label: msg`Not checked` },
} as const;

const MARK_SIZE = 28;

export function CheckRow({ title, status, description, action, children }: CheckRowProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { icon, tone, label } = STATUS_MARKS[status];
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View role="group" aria-label={title} style={styles.check}>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={t(label)}
          style={[styles.mark, { backgroundColor: colors[background] }]}
        >
          <Icon icon={icon} color={foreground} size={size.iconSmall} />
        </View>
        <View style={styles.texts}>
          <Text variant="row">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {!hasLargeText && action}
      </View>
      {hasLargeText && action}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + spacing.xxs, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: spacing.xxs },
});
