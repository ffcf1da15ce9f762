import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, createStyles, ItemThumbnail, radius, size, spacing, Text } from '../../../ui';
import { FormattedText } from '../hud/FormattedText';
import type { InspectorRow } from './inspectorRows';
import { ListHeading } from './ListHeading';

export function InspectorRowView({ row }: { readonly row: InspectorRow }): ReactNode {
  const styles = useStyles();
  switch (row.kind) {
    case 'heading':
      return <ListHeading title={row.title} detail={row.detail} />;
    case 'property':
      return (
        <View accessible style={styles.property}>
          {row.item && <ItemThumbnail {...row.item} size={size.iconLarge} />}
          <Text variant="row" style={styles.label}>
            {row.label}
          </Text>
          <Text variant="codeSmall" color="identifier" align="right" style={styles.value}>
            {row.value}
          </Text>
        </View>
      );
    case 'message':
      return (
        <View accessible style={styles.message}>
          <Text variant="caption" color="textMuted">
            {row.caption}
          </Text>
          <View style={styles.messageText}>
            <FormattedText text={row.text} />
          </View>
        </View>
      );
  }
}

const useStyles = createStyles(({ colors }) => ({
  property: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
  message: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  messageText: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: COLORS.dark.background,
  },
}));
