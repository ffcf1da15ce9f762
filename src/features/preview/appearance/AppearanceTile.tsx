import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing, Text, Touchable, useHasLargeText, useIsWide } from '../../../ui';
import type { AppearanceOption } from './appearanceOptions';

export interface AppearanceTileProps {
  readonly option: AppearanceOption;
  readonly contentFit: 'cover' | 'contain';
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** Below 100, so that rounding never wraps the last column. */
const ROW_WIDTH_PERCENT = 99.9;

export function AppearanceTile({ option, contentFit, isSelected, onPress }: AppearanceTileProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const maxColumnCount = useIsWide() ? 6 : 4;
  const columnCount = useHasLargeText() ? maxColumnCount / 2 : maxColumnCount;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%` }}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.picture, contentFit === 'contain' && styles.paddedPicture]}>
          <Image source={option.image} alt="" contentFit={contentFit} style={styles.image} />
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'text'}
        align="center"
      >
        {t(option.label)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderRadius: radius.card,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  picture: {
    aspectRatio: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  paddedPicture: { padding: spacing.sm },
  image: { flex: 1 },
}));
