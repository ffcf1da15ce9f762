import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FREE_PROJECT_LIMIT } from '../../core/entitlement/tierRules';
import { useRootNavigation } from '../../navigation/routes';
import { Notice } from '../../ui';
import type { OpenProject } from './OpenProject';
import { CLOUD_OFFLINE_MESSAGE, UNSAVED_CHANGES_MESSAGE } from './storageMessages';
import { useProjectValue } from './useProjectValue';

interface SaveNoticeProps {
  readonly project: OpenProject;
  readonly style?: StyleProp<ViewStyle>;
}

/** Explains a failed save or a read-only project. Otherwise it renders nothing. */
export function SaveNotice({ project, style }: SaveNoticeProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const hasFailed = useProjectValue(project, 'saveStatus') === 'failed';
  const readOnlyReason = useProjectValue(project, 'readOnlyReason');

  if (hasFailed) {
    return (
      <Notice tone="error" action={{ label: t`Try again`, onPress: () => project.flush() }} style={style}>
        {t(UNSAVED_CHANGES_MESSAGE)}
      </Notice>
    );
  }
  if (readOnlyReason === 'projectLimit') {
    const projectLimit = FREE_PROJECT_LIMIT;
    const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'projectLimit' });
    return (
      <Notice icon={Lock} action={{ label: t`See Pro`, onPress: openPaywall }} style={style}>
        {t`You can read and export this pack. Without Pro, you can edit only your ${projectLimit} latest projects.`}
      </Notice>
    );
  }
  return (
    readOnlyReason === 'cloudOffline' && (
      <Notice tone="warning" style={style}>
        {t(CLOUD_OFFLINE_MESSAGE)}
      </Notice>
    )
  );
}
