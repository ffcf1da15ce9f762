import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LOCALE_NAMES } from '../../locales/locale';
import { usePreference } from '../../store';
import { ListRow, Sheet } from '../../ui';

/** Shows the chosen language, and opens the list of all, each under its own name. */
export function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const [language, setLanguage] = usePreference('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageNames = new Map([['system', t`System`], ...Object.entries(LOCALE_NAMES)]);

  function selectLanguage(newLanguage: string): void {
    setLanguage(newLanguage);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t`Language`}
        subtitle={languageNames.get(language)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t`Language`} layout="rows" onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={t`Language`}>
          {[...languageNames].map(([code, name]) => (
            <ListRow
              key={code}
              title={name}
              isSelected={code === language}
              onPress={() => selectLanguage(code)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
