import { useLingui } from '@lingui/react/macro';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { Divider, ListRow, Section } from '../../ui';
import { ShortcutSheet } from '../editor';
import { LanguageRow } from './LanguageRow';

export function GeneralSection(): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t`General`}>
      <LanguageRow />
      <Divider />
      <ListRow
        icon={Keyboard}
        title={t`Keyboard shortcuts`}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <ShortcutSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Section>
  );
}
