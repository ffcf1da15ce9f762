import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createReferenceSource, getDisplayedRunOptions, getStep, listStateChanges } from '../../../core/labs';
import type { PackSource } from '../../../core/pack/packSource';
import type { SimulationOptions, SimulationResult } from '../../../core/simulator';
import { spacing, Text } from '../../../ui';
import { describeWarning, SceneView, useDebouncedSource, useSimulation } from '../../preview';
import type { Feedback } from '../hints/feedback';
import { ResultSwitch } from './ResultSwitch';
import { StateChangeRow } from './StateChangeRow';
import { useLabLayout } from './useLabLayout';
import type { OpenStep } from './useStepEditor';

interface StepResultsProps extends OpenStep {
  readonly feedback: Feedback | undefined;
  /** Hidden views stay mounted, and keep their scene. */
  readonly isVisible: boolean;
}

/** The learner's choice of view, which lasts until the step or its feedback changes. */
interface ViewChoice extends Pick<StepResultsProps, 'stepIndex' | 'feedback'> {
  readonly isGoal: boolean;
}

interface ResultViewProps {
  readonly source: PackSource;
  readonly options: SimulationOptions;
  /** The same run without the step. */
  readonly baseline: SimulationResult | undefined;
  readonly label?: string;
}

/** The share of the window's height that the views take above the code, unless the instruction needs it. */
const HEIGHT_RATIOS = { single: 0.31, pair: 0.38 };

/** The goal and the learner's own result. A phone shows one at a time, and turns to the learner's after a check. */
export function StepResults({ lab, project, stepIndex, feedback, isVisible }: StepResultsProps): ReactNode {
  const { t } = useLingui();
  const { hasColumns, isLarge, hasResultsToggle } = useLabLayout();
  const height = Math.round(
    useWindowDimensions().height * (isLarge ? HEIGHT_RATIOS.pair : HEIGHT_RATIOS.single),
  );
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

  const [choice, setChoice] = useState<ViewChoice>();
  const isChoiceCurrent = choice?.stepIndex === stepIndex && choice.feedback === feedback;
  const isGoal = isChoiceCurrent ? choice.isGoal : feedback === undefined;

  return (
    <View
      style={[
        styles.results,
        { height },
        (hasColumns || hasResultsToggle) && styles.growing,
        !isVisible && styles.hidden,
      ]}
    >
      {isLarge ? (
        <View style={[styles.pair, !hasColumns && styles.row]}>
          <ResultView {...viewProps} source={goalSource} label={t`Goal`} />
          <ResultView {...viewProps} source={ownSource} label={t`Yours`} />
        </View>
      ) : (
        <>
          <ResultView {...viewProps} source={isGoal ? goalSource : ownSource} />
          <ResultSwitch
            isGoal={isGoal}
            onChange={(value) => setChoice({ stepIndex, feedback, isGoal: value })}
          />
        </>
      )}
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
  // The scene gives up its height long before the instruction has to scroll.
  results: { minHeight: 140, flexShrink: 1000 },
  growing: { flexGrow: 1 },
  pair: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  view: { flex: 1, gap: spacing.sm },
  notice: { paddingHorizontal: spacing.xs },
});
