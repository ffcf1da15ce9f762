import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { PageTitle, Screen, ScrollPage } from '../../ui';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <ScrollPage>
        <PageTitle title={t`Settings`} />
        <ThemeSection />
      </ScrollPage>
    </Screen>
  );
}
