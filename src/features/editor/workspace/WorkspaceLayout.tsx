import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardSpacer, size, spacing, useIsWide } from '../../../ui';
import { SaveNotice } from '../../storage';
import { FileTree } from '../files/FileTree';
import { EditorPane } from '../panes/EditorPane';
import { LivePreview } from '../panes/LivePreview';
import { SplitView } from '../panes/SplitView';
import { useAreBarsVisible } from './useAreBarsVisible';
import { useWorkspace } from './useWorkspace';
import { useWorkspaceLayout } from './useWorkspaceLayout';
import { WorkspaceHeader } from './WorkspaceHeader';

export function WorkspaceLayout(): ReactNode {
  const { t } = useLingui();
  const { project, session, updateSession } = useWorkspace();
  const { hasSidebar, hasInlinePreview } = useWorkspaceLayout();
  const isWide = useIsWide();
  const areBarsVisible = useAreBarsVisible();
  const showsPreview = hasInlinePreview && session.previewEnabled;

  const codePanes = (
    <SplitView
      label={t`Divider between files`}
      isStacked={!isWide || showsPreview}
      ratio={session.splitRatio}
      onRatioChange={(splitRatio) => updateSession({ splitRatio })}
      first={<EditorPane paneId="primary" />}
      second={session.splitEnabled && <EditorPane paneId="secondary" />}
    />
  );
  return (
    <>
      {areBarsVisible && <WorkspaceHeader />}
      <SaveNotice project={project} style={styles.notice} />
      <View style={[styles.row, isWide && areBarsVisible && styles.insetRow]}>
        {hasSidebar && (
          <View style={styles.sidebar}>
            <FileTree />
          </View>
        )}
        <SplitView
          label={t`Divider between code and preview`}
          isStacked={false}
          ratio={session.previewRatio}
          onRatioChange={(previewRatio) => updateSession({ previewRatio })}
          first={codePanes}
          second={showsPreview && <LivePreview />}
        />
      </View>
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  insetRow: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sidebar: { width: size.sidebarWidth },
});
