import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, createStyles, radius, Sheet, spacing, Text, type DialogState } from '../../../ui';
import { useEntitlement } from '../../purchases';
import { IconImage } from '../art/IconImage';
import { getIcon, type IconChoice } from '../iconChoice';
import { IconPackCheckout } from '../IconPackCheckout';
import { IconOptions } from '../picker/IconOptions';

interface IconPackSheetProps {
  /** Its value is the selected icon. */
  readonly sheet: DialogState<IconChoice>;
  readonly onUse: (choice: IconChoice) => void;
}

/** In a shorter window, the enlarged icon would push the others out of view. */
const MIN_HEIGHT_FOR_ENLARGED_ICON = 560;
/** Both rows of icons then fit a phone in landscape. */
const COMPACT_OPTIONS_WIDTH = 340;

/** The detail view of an icon pack: every icon, and the button that buys them or uses the selected one. */
export function IconPackSheet({ sheet, onUse }: IconPackSheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { ownedIconPacks } = useEntitlement();
  const hasEnlargedIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ENLARGED_ICON;
  const choice = sheet.value;
  if (!choice) return null;

  const { iconPack, icon } = getIcon(choice);
  const footer = (
    <>
      <IconPackCheckout key={iconPack.id} iconPackId={iconPack.id} buttonVariant="primary" />
      {ownedIconPacks.includes(iconPack.id) && (
        <Button variant="primary" onPress={() => onUse(choice)}>
          <Trans>Use for a pack</Trans>
        </Button>
      )}
    </>
  );
  return (
    <Sheet isOpen={sheet.isOpen} title={t(iconPack.name)} footer={footer} onClose={sheet.closeDialog}>
      {hasEnlargedIcon && (
        <View aria-hidden>
          <IconImage choice={choice} style={styles.enlargedIcon} />
          <View style={styles.nameTag}>
            <Text variant="captionStrong" color="onOverlay">
              {t(icon.name)}
            </Text>
          </View>
        </View>
      )}
      <View style={!hasEnlargedIcon && styles.compactOptions}>
        <IconOptions iconPack={iconPack} selectedIcon={icon} onSelect={sheet.openDialog} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  enlargedIcon: { aspectRatio: 2, borderRadius: radius.card },
  compactOptions: { width: '100%', maxWidth: COMPACT_OPTIONS_WIDTH, alignSelf: 'center' },
  nameTag: {
    position: 'absolute',
    bottom: 0,
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.overlay,
  },
}));
