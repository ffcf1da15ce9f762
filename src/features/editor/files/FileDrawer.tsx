import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer, IconButton, ScreenHeader, spacing } from '../../../ui';
import { useToolSheet } from '../workspace/useWorkspace';
import { useWorkspaceActions } from '../workspace/useWorkspaceActions';
import { FileTree } from './FileTree';

export function FileDrawer(): ReactNode {
  const { t } = useLingui();
  const drawerProps = useToolSheet('files');
  const { quickOpen, newTab } = useWorkspaceActions();
  return (
    <Drawer {...drawerProps} label={t`Files`}>
      <ScreenHeader title={t`Files`} isModal onBack={drawerProps.onClose}>
        <IconButton {...quickOpen} />
        <IconButton {...newTab} variant="tonal" />
      </ScreenHeader>
      <View style={styles.tree}>
        <FileTree />
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({ tree: { flex: 1, paddingHorizontal: spacing.sm } });
