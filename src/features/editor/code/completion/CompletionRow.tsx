import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Completion } from '../../../../core/language';
import { createStyles, fontFamily, radius, spacing, Text, Touchable, typography } from '../../../../ui';
import { describeCompletion } from '../../../commands';
import { CompletionIcon } from './CompletionIcon';
import { splitMatchedText } from './splitMatchedText';
import { useRowHeight } from './useRowHeight';

interface CompletionRowProps {
  readonly item: Completion;
  readonly isSelected: boolean;
  readonly onAccept: (item: Completion) => void;
}

export function CompletionRow({ item, isSelected, onAccept }: CompletionRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const minHeight = useRowHeight();
  const description = describeCompletion(item);
  const detail = description ? t(description) : item.detail;
  // A snippet's label is a title, and every other label is code.
  const variant = item.kind === 'snippet' ? 'row' : 'code';

  return (
    <Touchable
      role="menuitem"
      aria-label={item.label}
      accessibilityHint={detail}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onAccept(item)}
      style={[styles.row, { minHeight }, isSelected && styles.selectedRow]}
    >
      <CompletionIcon kind={item.kind} label={item.label} />
      <View style={styles.texts}>
        <Text variant={variant} numberOfLines={1} style={styles.label}>
          {splitMatchedText(item.label, item.matchedIndexes).map(({ text, isMatched }, index) =>
            isMatched ? (
              <Text
                key={index}
                variant={variant}
                color="accent"
                style={[styles.label, variant === 'code' && styles.matchedCode]}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        {detail !== undefined && (
          <Text variant={description ? 'caption' : 'codeSmall'} color="textMuted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selectedRow: { backgroundColor: colors.accentSurface },
  texts: { flex: 1 },
  label: { lineHeight: typography.row.lineHeight },
  matchedCode: { fontFamily: fontFamily.monoSemibold },
}));
