import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, playHaptic, radius, spacing, Touchable } from '../../../ui';
import { IconImage } from '../art/IconImage';
import type { IconChoice } from '../iconChoice';
import type { IconPack, PackIcon } from '../IconPack';

interface IconOptionsProps {
  readonly iconPack: IconPack;
  readonly selectedIcon: PackIcon | undefined;
  /** Shows the icons in full color, but as pictures that cannot be selected. */
  readonly isLocked?: boolean;
  readonly onSelect: (choice: IconChoice) => void;
}

const ROW_COUNT = 2;
const RING_WIDTH = 2;

/** The icons of one icon pack, as radio buttons. */
export function IconOptions({ iconPack, selectedIcon, isLocked, onSelect }: IconOptionsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const columnCount = Math.ceil(iconPack.icons.length / ROW_COUNT);

  function renderOption(icon: PackIcon): ReactNode {
    const choice = { iconPackId: iconPack.id, iconKey: icon.key };
    const isSelected = icon === selectedIcon;
    const image = <IconImage choice={choice} style={styles.image} />;
    if (isLocked) {
      return (
        <View key={icon.key} accessible role="img" aria-label={t(icon.name)} style={styles.option}>
          {image}
          <View style={[styles.mark, styles.lockMark]}>
            <Icon icon={Lock} color="onOverlay" size={spacing.md} />
          </View>
        </View>
      );
    }
    return (
      <Touchable
        key={icon.key}
        role="radio"
        aria-label={t(icon.name)}
        aria-checked={isSelected}
        onPress={() => {
          playHaptic('selection');
          onSelect(choice);
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {image}
        {isSelected && (
          <View style={[styles.mark, styles.checkMark]}>
            <Icon icon={Check} color="onAccent" size={spacing.md} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role={isLocked ? 'group' : 'radiogroup'} aria-label={t(iconPack.name)} style={styles.grid}>
      <View style={styles.row}>{iconPack.icons.slice(0, columnCount).map(renderOption)}</View>
      <View style={styles.row}>{iconPack.icons.slice(columnCount).map(renderOption)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The selection ring lies outside the page's margin, so that the icons line up with other content.
  grid: { margin: -spacing.xs },
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    padding: spacing.xs - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  selectedOption: { borderColor: colors.accent },
  image: { aspectRatio: 1, borderRadius: radius.control },
  mark: { position: 'absolute', padding: spacing.xs, borderRadius: radius.full },
  checkMark: { right: -RING_WIDTH, bottom: -RING_WIDTH, backgroundColor: colors.accent },
  lockMark: { right: spacing.xs, bottom: spacing.xs, backgroundColor: colors.overlay },
}));
