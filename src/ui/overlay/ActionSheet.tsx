import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';
import { useDeferredSelection } from './useDeferredSelection';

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
  const { selectValue, onClosed } = useDeferredSelection<SheetAction>((action) => action.onPress(), onClose);

  return (
    <Sheet isOpen={isOpen} title={title} layout="rows" onClose={onClose} onClosed={onClosed}>
      {actions.map((action, actionIndex) => (
        <ListRow key={actionIndex} {...action} onPress={() => selectValue(action)} />
      ))}
    </Sheet>
  );
}
