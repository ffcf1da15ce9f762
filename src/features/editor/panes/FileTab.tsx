import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { createStyles, Icon, size, spacing, Text, Touchable } from '../../../ui';

interface FileTabProps {
  readonly title: string;
  readonly isSelected: boolean;
  readonly isPaneFocused: boolean;
  readonly onSelect: () => void;
  readonly onClose: () => void;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

const MAX_TITLE_WIDTH = 200;

export function FileTab({
  title,
  isSelected,
  isPaneFocused,
  onSelect,
  onClose,
  onLayout,
}: FileTabProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.tab}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.title, isSelected && styles.selectedTitle]}
      >
        <Text
          variant={isSelected ? 'label' : 'row'}
          color={isSelected ? 'text' : 'textMuted'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
      </Touchable>
      {isSelected && (
        <>
          <Touchable aria-label={t`Close ${title}`} onPress={onClose} style={styles.closeButton}>
            <Icon icon={X} color="textMuted" size={size.iconSmall} />
          </Touchable>
          <View style={[styles.indicator, isPaneFocused && styles.focusedIndicator]} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: { flexDirection: 'row' },
  title: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: MAX_TITLE_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  selectedTitle: { paddingRight: 0 },
  closeButton: { width: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xxs,
    backgroundColor: colors.textMuted,
  },
  focusedIndicator: { backgroundColor: colors.accent },
}));
