import { Trans, useLingui } from '@lingui/react/macro';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactNode } from 'react';
import { Button, Notice } from '../../../ui';
import { ChestGrid } from './ChestGrid';
import { ItemPickerSheet } from './ItemPickerSheet';
import { StackCard } from './StackCard';
import { useChestEditor } from './useChestEditor';

export function ChestFields(): ReactNode {
  const { t } = useLingui();
  const editor = useChestEditor();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { slots, selection } = editor;
  const stack = slots[selection.slotIndex];
  const isMoving = selection.status === 'moving';

  function pressSlot(slotIndex: number): void {
    if (isMoving) {
      editor.moveStack(selection.slotIndex, slotIndex);
      return;
    }
    editor.selectSlot({ slotIndex });
    if (!slots[slotIndex]) setIsPickerOpen(true);
  }

  return (
    <>
      <ChestGrid
        slots={slots}
        selectedIndex={selection.slotIndex}
        onPressSlot={pressSlot}
        onMoveStack={editor.moveStack}
      />
      {isMoving && (
        <Notice
          tone="accent"
          icon={Move}
          isAnnounced
          action={{ label: t`Cancel`, onPress: () => editor.selectSlot({ slotIndex: selection.slotIndex }) }}
        >
          {t`Tap the slot to move it to.`}
        </Notice>
      )}
      {!isMoving && stack && (
        <StackCard stack={stack} editor={editor} onChangeItem={() => setIsPickerOpen(true)} />
      )}
      {!isMoving && !stack && (
        <Notice icon={Pointer}>
          <Trans>Tap a slot to add an item. To move an item, hold it and drag.</Trans>
        </Notice>
      )}
      {slots.some((slot) => slot !== null) && (
        <Button variant="destructive" onPress={editor.clearChest}>
          <Trans>Empty the chest</Trans>
        </Button>
      )}
      <ItemPickerSheet
        isOpen={isPickerOpen}
        onSelect={({ id, dataValue }) => editor.setStack({ id, dataValue, count: stack?.count ?? 1 })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
