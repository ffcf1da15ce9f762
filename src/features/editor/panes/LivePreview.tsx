import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../ui';
import { PreviewPanel } from '../../preview';
import { usePreviewFunction } from '../workspace/usePreviewFunction';
import { useWorkspace } from '../workspace/useWorkspace';

export function LivePreview(): ReactNode {
  const { project, caret, showLocation } = useWorkspace();
  // Typing within a line changes neither value, so it does not re-render the preview.
  const path = useSyncExternalStore(caret.subscribe, () => caret.getValue()?.path);
  const line = useSyncExternalStore(caret.subscribe, () => caret.getValue()?.line);
  const caretLine = useMemo(() => (path && line ? { path, line } : undefined), [path, line]);
  return (
    <View style={styles.frame}>
      <PreviewPanel
        project={project}
        entryFunction={usePreviewFunction()}
        caret={caretLine}
        onOpenLine={showLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, borderRadius: radius.card, overflow: 'hidden' } });
