import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { Divider, ListRow, Section } from '../../ui';

export function HelpSection(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <Section title={t`Help and about`}>
      <ListRow
        icon={Mail}
        title={t`Contact support`}
        hasChevron
        onPress={() => navigation.navigate('Support')}
      />
      <Divider />
      <ListRow
        icon={ScrollText}
        title={t`Licences`}
        hasChevron
        onPress={() => navigation.navigate('Licenses')}
      />
    </Section>
  );
}
