import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { usePreference } from '../../store';
import { Section, SwitchRow } from '../../ui';
import { USAGE_DATA_MESSAGE } from './usageDataMessage';

export function PrivacySection(): ReactNode {
  const { t } = useLingui();
  const [usageConsent, setUsageConsent] = usePreference('usageConsent');
  return (
    <Section title={t`Privacy`} footnote={t(USAGE_DATA_MESSAGE)}>
      <SwitchRow
        icon={ChartColumn}
        title={t`Share anonymous usage data`}
        value={usageConsent === 'granted'}
        onChange={(isGranted) => setUsageConsent(isGranted ? 'granted' : 'denied')}
      />
    </Section>
  );
}
