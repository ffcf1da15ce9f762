import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, spacing } from '../../../ui';
import { useEntitlement } from '../../purchases';
import { findIcon, type IconChoice } from '../iconChoice';
import { IconPackCheckout } from '../IconPackCheckout';
import { STARTER } from '../packs/starter';
import { IconOptions } from './IconOptions';
import { orderIconPacks } from './orderIconPacks';

interface IconPickerProps {
  readonly value: Partial<IconChoice> | undefined;
  /** Only ever called with an icon that the user owns. */
  readonly onChange: (choice: IconChoice) => void;
}

/** Chooses an icon. Other icon packs can be bought in place, so a form around it keeps its values. */
export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  const { t } = useLingui();
  const { ownedIconPacks } = useEntitlement();
  const selection = value && findIcon(value);
  const [visiblePack, setVisiblePack] = useState(selection?.iconPack ?? STARTER);
  // Ordered once, so that a chip does not move away when its icon pack is bought.
  const [iconPacks] = useState(() => orderIconPacks(visiblePack.id, ownedIconPacks));

  return (
    <View style={styles.picker}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t`Icon packs`} style={styles.chips}>
          {iconPacks.map((iconPack) => (
            <Chip
              key={iconPack.id}
              label={t(iconPack.name)}
              icon={ownedIconPacks.includes(iconPack.id) ? undefined : Lock}
              accessibilityHint={
                ownedIconPacks.includes(iconPack.id) ? undefined : t`You don’t own these icons yet.`
              }
              isSelected={iconPack === visiblePack}
              onPress={() => setVisiblePack(iconPack)}
            />
          ))}
        </View>
      </ScrollView>
      <IconOptions
        iconPack={visiblePack}
        selectedIcon={selection?.icon}
        isLocked={!ownedIconPacks.includes(visiblePack.id)}
        onSelect={onChange}
      />
      <IconPackCheckout key={visiblePack.id} iconPackId={visiblePack.id} buttonVariant="tonal" />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
