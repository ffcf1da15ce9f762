import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createReferenceSource, getDisplayedRunOptions, getStep, listStateChanges } from '../../../core/labs';
import type { PackSource } from '../../../core/pack/packSource';
import type { SimulationOptions, SimulationResult } from '../../../core/simulator';
import { Chip, ColorSchemeContext, spacing, Text } from '../../../ui';
import { describeWarning, SceneView, useDebouncedSource, useSimulation } from '../../preview';
import type { Feedback } from '../hints/feedback';
import { StateChangeRow } from './StateChangeRow';
import { useLabLayout } from './useLabLayout';
import type { OpenStep } from './useStepEditor';

interface StepResultsProps extends OpenStep {
  readonly feedback: Feedback | undefined;
}

interface ResultViewProps {
  readonly source: PackSource;
  readonly options: SimulationOptions;
  /** The same run without the step. */
  readonly baseline: SimulationResult | undefined;
  readonly label?: string;
}

/** The goal and the learner's own result. A phone shows one at a time, and turns to the learner's after a check. */
export function StepResults({ lab, project, stepIndex, feedback }: StepResultsProps): ReactNode {
  const { t } = useLingui();
  const { hasColumns, isShort, isKeyboardVisible } = useLabLayout();
  const runIndex = feedback?.kind === 'hint' ? feedback.difference.runIndex : undefined;
  const { options, goalSource, baselineSource } = useMemo(
    () => ({
      options: getDisplayedRunOptions(getStep(lab.steps, stepIndex), runIndex),
      goalSource: createReferenceSource(lab.steps, stepIndex),
      baselineSource: createReferenceSource(lab.steps, stepIndex, ''),
    }),
    [lab, stepIndex, runIndex],
  );
  const ownSource = useDebouncedSource(project);
  const viewProps = { options, baseline: useSimulation(baselineSource, options).result };

  const [choice, setChoice] = useState({ stepIndex, feedback, isGoal: true });
  const isChoiceCurrent = choice.stepIndex === stepIndex && choice.feedback === feedback;
  const isGoal = isChoiceCurrent ? choice.isGoal : feedback === undefined;

  if (hasColumns && !isShort) {
    return (
      <View style={[styles.pair, isKeyboardVisible && styles.hidden]}>
        <ResultView {...viewProps} source={goalSource} label={t`Goal`} />
        <ResultView {...viewProps} source={ownSource} label={t`Yours`} />
      </View>
    );
  }
  return (
    <View style={[styles.single, isKeyboardVisible && styles.hidden]}>
      <ResultView {...viewProps} source={isGoal ? goalSource : ownSource} />
      <View role="radiogroup" aria-label={t`3D view`} style={styles.choices}>
        <ColorSchemeContext value="dark">
          <Chip
            label={t`Goal`}
            isSelected={isGoal}
            onPress={() => setChoice({ stepIndex, feedback, isGoal: true })}
          />
          <Chip
            label={t`Yours`}
            isSelected={!isGoal}
            onPress={() => setChoice({ stepIndex, feedback, isGoal: false })}
          />
        </ColorSchemeContext>
      </View>
    </View>
  );
}

function ResultView({ source, options, baseline, label }: ResultViewProps): ReactNode {
  const { t } = useLingui();
  const { result, progress } = useSimulation(source, options);
  const notice = result?.warnings.find(({ code }) => code === 'unsupportedCommand');
  const changes = useMemo(
    () => (baseline && result ? listStateChanges(baseline, result, options.scene) : []),
    [baseline, result, options.scene],
  );
  return (
    <View style={styles.view}>
      <SceneView
        result={result}
        progress={progress}
        label={label}
        hasCompass={result?.sidebar === undefined}
      />
      <StateChangeRow changes={changes} />
      {notice && (
        <Text variant="caption" color="textMuted" style={styles.notice}>
          {t(describeWarning(notice))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, minHeight: '50%', gap: spacing.md },
  // The scene gives up its height long before the instruction has to scroll.
  single: { height: 260, minHeight: 130, flexShrink: 1000 },
  hidden: { display: 'none' },
  view: { flex: 1, gap: spacing.sm },
  notice: { paddingHorizontal: spacing.xs },
  choices: { position: 'absolute', top: spacing.xs, left: spacing.sm, flexDirection: 'row', gap: spacing.xs },
});
