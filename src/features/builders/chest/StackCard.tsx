import { Trans, useLingui } from '@lingui/react/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import Move from 'lucide-react-native/icons/move';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChestStack } from '../../../core/builders/chest/chestParameters';
import { formatItemName } from '../../../core/builders/chest/itemChoices';
import { getMaxStackSize } from '../../../core/catalog';
import { Button, Card, Divider, ItemThumbnail, ListRow, Notice, spacing } from '../../../ui';
import { ITEM_SIZE } from './ChestSlot';
import { CountField } from './CountField';
import type { ChestEditor } from './useChestEditor';

interface StackCardProps {
  /** The contents of the selected slot. */
  readonly stack: ChestStack;
  readonly editor: ChestEditor;
  readonly onChangeItem: () => void;
}

export function StackCard({ stack, editor, onChangeItem }: StackCardProps): ReactNode {
  const { t } = useLingui();
  const { slotIndex, status } = editor.selection;
  const maxCount = getMaxStackSize(stack.id);
  return (
    <Card>
      <ListRow
        title={formatItemName(stack)}
        subtitle={t`Change item`}
        leading={<ItemThumbnail {...stack} size={ITEM_SIZE} />}
        hasChevron
        onPress={onChangeItem}
      />
      <Divider />
      <View style={styles.body}>
        {/* Above the field, where the keyboard does not cover it. */}
        {status === 'capped' && (
          <Notice tone="warning" isAnnounced>
            {t`A slot holds only ${maxCount} of this item.`}
          </Notice>
        )}
        <CountField
          key={`${slotIndex} ${stack.id}`}
          count={stack.count}
          maximum={maxCount}
          onChange={(count) => editor.setStack({ ...stack, count })}
        />
        <View style={styles.actions}>
          <Button
            icon={Move}
            onPress={() => editor.selectSlot({ slotIndex, status: 'moving' })}
            style={styles.action}
          >
            <Trans>Move</Trans>
          </Button>
          <Button
            icon={PaintBucket}
            isDisabled={!editor.slots.includes(null)}
            onPress={() => editor.fillChest(stack)}
            style={styles.action}
          >
            <Trans comment="Puts this item in every empty slot of the chest">Fill</Trans>
          </Button>
          <Button icon={Eraser} onPress={() => editor.setStack(null)} style={styles.action}>
            <Trans context="Empties a chest slot">Clear</Trans>
          </Button>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
