import { useLingui } from '@lingui/react/macro';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackSource } from '../../../core/pack/packSource';
import type { SourceLocation } from '../../../core/simulator';
import { Icon, IconButton, spacing, Text } from '../../../ui';
import { BlockThumbnail } from '../../../ui/BlockThumbnail';
import { OverlayPanel } from '../controls/OverlayPanel';
import { SourceLineButton } from '../controls/SourceLineButton';
import { FormattedText } from '../hud/FormattedText';
import { formatIdentifier, getEntityName } from '../inspector/displayNames';
import type { Selection } from './selection';

export interface SelectionCardProps {
  readonly selection: Selection;
  readonly source: PackSource;
  readonly onOpenLine: (location: SourceLocation) => void;
  readonly onClose: () => void;
}

const THUMBNAIL_SIZE = 36;

export function SelectionCard({ selection, source, onOpenLine, onClose }: SelectionCardProps): ReactNode {
  const { t } = useLingui();
  const isBlock = selection.kind === 'block';
  const { x, y, z } = selection.box.min;
  return (
    <OverlayPanel role="group" aria-label={t`Selection`} style={styles.card}>
      <View style={styles.header}>
        {isBlock ? (
          <BlockThumbnail id={selection.block.id} size={THUMBNAIL_SIZE} />
        ) : (
          <Icon icon={PersonStanding} color="selector" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <FormattedText
            variant="label"
            numberOfLines={1}
            text={isBlock ? formatIdentifier(selection.block.id) : getEntityName(selection.entity)}
          />
          <Text variant="codeSmall" color="coordinate">
            X&nbsp;{x} · Y&nbsp;{y} · Z&nbsp;{z}
          </Text>
          {selection.items.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {selection.items.map(({ id, count }) => `${formatIdentifier(id)} ×${count}`).join(', ')}
            </Text>
          )}
        </View>
        <IconButton icon={X} label={t`Close`} onPress={onClose} />
      </View>
      {isBlock && selection.step && (
        <SourceLineButton source={source} location={selection.step} onPress={onOpenLine} />
      )}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
});
