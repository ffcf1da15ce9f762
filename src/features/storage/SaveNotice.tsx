import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../ui';
import type { OpenProject } from './OpenProject';
import { useProjectValue } from './useOpenProject';

interface SaveNoticeProps {
  readonly project: OpenProject;
  readonly style?: StyleProp<ViewStyle>;
}

/** Explains a failed save or a read-only project. Otherwise it renders nothing. */
export function SaveNotice({ project, style }: SaveNoticeProps): ReactNode {
  const { t } = useLingui();
  const hasFailed = useProjectValue(project, 'saveStatus') === 'failed';
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const failureMessage = t`Your latest changes aren’t saved yet. Free up some space, then try again.`;

  useEffect(() => {
    if (hasFailed) AccessibilityInfo.announceForAccessibility(failureMessage);
  }, [hasFailed, failureMessage]);

  if (hasFailed) {
    return (
      <Notice tone="error" action={{ label: t`Try again`, onPress: () => project.flush() }} style={style}>
        {failureMessage}
      </Notice>
    );
  }
  return (
    isReadOnly && (
      <Notice
        tone="warning"
        style={style}
      >{t`Your cloud drive is offline, so you can read this pack but not change it.`}</Notice>
    )
  );
}
