import { useLingui } from '@lingui/react/macro';
import Box from 'lucide-react-native/icons/box';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStep } from '../../../core/labs';
import { useRootNavigation } from '../../../navigation/routes';
import { IconButton, KeyboardSpacer, Screen, ScreenHeader, spacing, useAnnouncement } from '../../../ui';
import type { CodePaneHandle } from '../../editor';
import { SaveNotice, SaveStatusText, type OpenProject } from '../../storage';
import type { Lab } from '../content/Lab';
import { describeStepNumber } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress, useRecordProgress } from '../progress/useProgress';
import { FeedbackCard } from './FeedbackCard';
import { getVisibleParts } from './getVisibleParts';
import { LabCode } from './LabCode';
import { LabMenu } from './LabMenu';
import { PrimaryStepButton, StepActions } from './StepActions';
import { StepInstruction } from './StepInstruction';
import { StepLayout } from './StepLayout';
import { StepResults } from './StepResults';
import { useLabLayout } from './useLabLayout';
import { useStepEditor } from './useStepEditor';
import { useStepFeedback, type StepAction } from './useStepFeedback';

interface LabWorkspaceProps {
  readonly lab: Lab;
  readonly project: OpenProject;
  readonly onFinish: () => void;
}

/** The share of the window's height beyond which feedback scrolls. */
const MAX_FEEDBACK_HEIGHT_RATIO = 0.34;

/** The current step. With the keyboard open, Check moves to the header and the key row sits on the keyboard. */
export function LabWorkspace({ lab, project, onFinish }: LabWorkspaceProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const layout = useLabLayout();
  const { isCompact, hasResultsToggle, isKeyboardVisible } = layout;
  const maxFeedbackHeight = useWindowDimensions().height * MAX_FEEDBACK_HEIGHT_RATIO;
  const [isResultsToggleOn, setIsResultsToggleOn] = useState(false);
  const { stepIndex } = useProgress(lab);
  const recordProgress = useRecordProgress(lab);
  const paneRef = useRef<CodePaneHandle>(null);
  const openStep = { lab, project, stepIndex };
  const editor = useStepEditor(openStep, paneRef);
  const { feedback, busyAction, runAction, undoFix } = useStepFeedback(openStep, editor.showStepLines);

  const step = getStep(lab.steps, stepIndex);
  const { hasResults, hasInstruction, hasCode } = getVisibleParts(layout, feedback?.kind, isResultsToggleOn);
  const stepNumberText = t(describeStepNumber(lab, stepIndex));
  useAnnouncement(`${stepNumberText}: ${t(step.title)}`);

  const isLastStep = stepIndex === lab.steps.length - 1;
  const showStep = (index: number): void => recordProgress({ kind: 'stepOpened', stepIndex: index });
  const actionProps = {
    isPassed: feedback?.kind === 'passed',
    isLastStep,
    busyAction,
    onNext: isLastStep ? onFinish : () => showStep(stepIndex + 1),
    onAction: (action: StepAction) => {
      paneRef.current?.blur();
      runAction(action);
    },
  };
  const feedbackCard = feedback && (
    <FeedbackCard
      step={step}
      feedback={feedback}
      onUndoFix={undoFix}
      onShowStep={showStep}
      onShowLine={editor.showLine}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(lab.title)}
        subtitle={
          <>
            {stepNumberText} · <SaveStatusText project={project} />
          </>
        }
        onBack={navigation.goBack}
      >
        {isKeyboardVisible ? (
          <>
            <IconButton icon={Lightbulb} label={t`Hint`} onPress={() => runAction('hint')} />
            <PrimaryStepButton {...actionProps} style={styles.headerButton} />
          </>
        ) : (
          <>
            {hasResultsToggle && (
              <IconButton
                icon={Box}
                label={t`3D view`}
                isChecked={isResultsToggleOn}
                onPress={() => setIsResultsToggleOn(!isResultsToggleOn)}
              />
            )}
            <LabMenu lab={lab} project={project} />
          </>
        )}
      </ScreenHeader>
      {!isCompact && (
        <View style={styles.margins}>
          <LabProgressBar lab={lab} />
        </View>
      )}
      <SaveNotice project={project} style={styles.margins} />
      <StepLayout
        isCodeVisible={hasCode}
        results={<StepResults {...openStep} feedback={feedback} isVisible={hasResults} />}
        instruction={
          hasInstruction && (
            <ScrollView
              key={stepIndex}
              persistentScrollbar
              tabIndex={0}
              style={styles.scrollArea}
              contentContainerStyle={styles.instruction}
            >
              {isKeyboardVisible && feedback?.kind === 'hint' && feedbackCard}
              <StepInstruction step={step} isCompact={isCompact} />
            </ScrollView>
          )
        }
        code={<LabCode {...openStep} editor={editor} paneRef={paneRef} />}
        footer={
          <>
            {feedbackCard && (
              // The card shortens the code pane, which can hide the step's lines.
              <ScrollView
                persistentScrollbar
                tabIndex={0}
                style={[styles.scrollArea, { maxHeight: maxFeedbackHeight }]}
                onLayout={editor.showStepLines}
              >
                {feedbackCard}
              </ScrollView>
            )}
            <StepActions {...actionProps} />
          </>
        }
      />
      <KeyboardSpacer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  headerButton: { marginHorizontal: spacing.xs },
  scrollArea: { flexGrow: 0 },
  instruction: { gap: spacing.sm },
});
