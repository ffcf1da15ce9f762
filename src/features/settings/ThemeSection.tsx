import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { usePreference } from '../../store';
import { Section, SegmentedControl } from '../../ui';

export function ThemeSection(): ReactNode {
  const { t } = useLingui();
  const [theme, setTheme] = usePreference('theme');
  return (
    <Section title={t`Theme`} isPadded>
      <SegmentedControl
        label={t`Theme`}
        value={theme}
        onChange={setTheme}
        options={[
          { value: 'system', label: t`System`, icon: Smartphone },
          {
            value: 'light',
            label: t({ message: 'Light', comment: 'The theme that is not dark' }),
            icon: Sun,
          },
          { value: 'dark', label: t`Dark`, icon: Moon },
        ]}
      />
    </Section>
  );
}
