import { useLingui } from '@lingui/react/macro';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStep } from '../../../core/labs';
import { getFunctionName, getFunctionPath } from '../../../core/pack/packPaths';
import { getBaseName } from '../../../core/paths/relativePaths';
import { Card, Chip, spacing, typography } from '../../../ui';
import { CodePane, type CodePaneHandle } from '../../editor';
import { useProjectValue } from '../../storage';
import { isCodePath } from './labPack';
import { useLabLayout } from './useLabLayout';
import type { OpenStep, StepEditor } from './useStepEditor';

interface LabCodeProps extends OpenStep {
  readonly editor: StepEditor;
  readonly paneRef: Ref<CodePaneHandle>;
}

/** A step's heading and a command that wraps twice. The pane grows from there. */
const BASE_LINE_COUNT = 4;

/** The editor, with a row of the pack's files when it has several. The step's own file comes first. */
export function LabCode({ lab, project, stepIndex, editor, paneRef }: LabCodeProps): ReactNode {
  const { t } = useLingui();
  const { hasColumns, isKeyboardVisible } = useLabLayout();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const baseHeight = Math.min(
    BASE_LINE_COUNT * typography.code.lineHeight * fontScale + spacing.xxl,
    windowHeight / 4,
  );
  const stepPath = getFunctionPath(getStep(lab.steps, stepIndex).functionName);
  const paths = [...new Set([stepPath, ...useProjectValue(project, 'paths').filter(isCodePath)])];
  return (
    <Card style={[styles.card, !hasColumns && (isKeyboardVisible ? styles.fullWidthCard : styles.insetCard)]}>
      {paths.length > 1 && !isKeyboardVisible && (
        <View role="radiogroup" aria-label={t`Files`}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.files}>
            {paths.map((path) => (
              <Chip
                key={path}
                label={getFunctionName(path) ?? getBaseName(path)}
                isSelected={path === editor.path}
                onPress={() => editor.showFile(path)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View style={[styles.pane, { height: baseHeight }]}>
        <CodePane
          ref={paneRef}
          project={project}
          path={editor.path}
          targetLines={editor.targetLines}
          isCompact
          onOpenFile={editor.showFile}
          onShortcut={(shortcutId) => shortcutId === 'save' && project.flush()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  insetCard: { marginHorizontal: spacing.md },
  fullWidthCard: { borderRadius: 0 },
  files: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  pane: { flexGrow: 1, flexShrink: 1 },
});
