import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Sheet } from '../../../../ui';
import { ShortcutList } from './ShortcutList';

interface ShortcutSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function ShortcutSheet({ isOpen, onClose }: ShortcutSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet isOpen={isOpen} title={t`Keyboard shortcuts`} onClose={onClose}>
      <ShortcutList />
    </Sheet>
  );
}
