import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_ICON_PACK_ID } from '../../../core/entitlement/products';
import { Badge, Card, spacing, Text, Touchable } from '../../../ui';
import { IconPackCover } from '../art/IconPackCover';
import type { IconChoice, ResolvedIcon } from '../iconChoice';

interface IconPackCardProps extends ResolvedIcon {
  readonly isOwned: boolean;
  readonly price: string | undefined;
  readonly onOpen: (choice: IconChoice) => void;
}

export const IconPackCard = memo(function IconPackCard({
  iconPack,
  icon,
  isOwned,
  price,
  onOpen,
}: IconPackCardProps): ReactNode {
  const { t } = useLingui();
  const name = t(iconPack.name);
  const iconCount = iconPack.icons.length;
  const countLabel = t`${plural(iconCount, { one: '# icon', other: '# icons' })}`;
  const ownedLabel =
    iconPack.id === FREE_ICON_PACK_ID ? t({ message: 'Free', comment: 'Costs nothing' }) : t`Owned`;
  const status = isOwned ? ownedLabel : price;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, countLabel, status].filter(Boolean).join(', ')}
        onPress={() => onOpen({ iconPackId: iconPack.id, iconKey: icon.key })}
        style={styles.content}
      >
        <IconPackCover iconPack={iconPack} icon={icon} />
        <View style={styles.caption}>
          <Text variant="label">{name}</Text>
          <View style={styles.details}>
            <Text variant="caption" color="textMuted" style={styles.count}>
              {countLabel}
            </Text>
            {isOwned ? (
              <Badge tone="accent" icon={Check}>
                {ownedLabel}
              </Badge>
            ) : (
              price !== undefined && <Badge>{price}</Badge>
            )}
          </View>
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1 },
  caption: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs, padding: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  // As tall as a badge, so that the card keeps its height when the price arrives.
  count: { paddingVertical: spacing.xxs },
});
