import { useRef, type ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends ListRowProps {
  /** Runs after the sheet has closed, so it may open a picker or another sheet. */
  readonly onPress: () => void;
}

export interface ActionSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly actions: readonly SheetAction[];
  readonly onClose: () => void;
}

/** A menu. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactNode {
  const selectedActionRef = useRef<SheetAction>(undefined);

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = undefined;
  }

  return (
    <Sheet isOpen={isOpen} title={title} layout="rows" onClose={onClose} onClosed={runSelectedAction}>
      {actions.map((action, actionIndex) => (
        <ListRow
          key={actionIndex}
          {...action}
          onPress={() => {
            selectedActionRef.current = action;
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
