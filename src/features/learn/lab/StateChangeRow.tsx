import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { PropertyKind, StateChange } from '../../../core/labs';
import { createStyles, Icon, radius, size, spacing, Text } from '../../../ui';

/** The properties that the 3D view cannot show. */
const ICONS: Readonly<Partial<Record<PropertyKind, LucideIcon>>> = {
  itemCount: Backpack,
  slot: Backpack,
  tag: Tag,
  effect: Sparkles,
  objective: Trophy,
  score: Trophy,
  setting: SlidersHorizontal,
};

const MAX_CHANGE_COUNT = 12;

/** The items, tags, effects and scores that a step changes. */
export function StateChangeRow({ changes }: { readonly changes: readonly StateChange[] }): ReactNode {
  const styles = useStyles();
  const chips = changes.flatMap((change, changeIndex) => {
    const icon = ICONS[change.property];
    return icon ? [<ChangeChip key={changeIndex} change={change} icon={icon} />] : [];
  });
  if (chips.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {chips.slice(0, MAX_CHANGE_COUNT)}
      </ScrollView>
    </View>
  );
}

function ChangeChip({
  change,
  icon,
}: {
  readonly change: StateChange;
  readonly icon: LucideIcon;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const code = formatChange(change);
  const isRemoved = change.value === undefined;
  const label = `${change.subject} ${isRemoved ? t`Removed: ${code}` : code}`.trim();
  return (
    <View accessible role="group" aria-label={label} style={styles.chip}>
      <Icon icon={icon} color="accent" size={size.iconSmall} />
      {change.subject !== '' && <Text variant="captionStrong">{change.subject}</Text>}
      <Text variant="codeSmall" color="identifier" style={isRemoved && styles.removed}>
        {code}
      </Text>
    </View>
  );
}

function formatChange({ property, name, value }: StateChange): string {
  if (value === undefined || value === name) return name;
  return property === 'itemCount' ? `${name} ×${value}` : `${name} ${value}`;
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  removed: { textDecorationLine: 'line-through' },
}));
