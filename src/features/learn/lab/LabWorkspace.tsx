import { useLingui } from '@lingui/react/macro';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getStep } from '../../../core/labs';
import { useRootNavigation } from '../../../navigation/routes';
import { IconButton, KeyboardSpacer, Screen, ScreenHeader, spacing } from '../../../ui';
import type { CodePaneHandle } from '../../editor';
import { SaveNotice, SaveStatusText, type OpenProject } from '../../storage';
import type { Lab } from '../content/Lab';
import { describeStepNumber } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress, useRecordProgress } from '../progress/useProgress';
import { FeedbackCard } from './FeedbackCard';
import { LabCode } from './LabCode';
import { LabMenu } from './LabMenu';
import { PrimaryStepButton, StepActions } from './StepActions';
import { StepInstruction } from './StepInstruction';
import { StepResults } from './StepResults';
import { useLabLayout } from './useLabLayout';
import { useStepEditor } from './useStepEditor';
import { useStepFeedback, type StepAction } from './useStepFeedback';

interface LabWorkspaceProps {
  readonly lab: Lab;
  readonly project: OpenProject;
  readonly onFinish: () => void;
}

/** The current step. With the keyboard open, Check moves to the header and the key row sits on the keyboard. */
export function LabWorkspace({ lab, project, onFinish }: LabWorkspaceProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { hasColumns, isShort, isKeyboardVisible } = useLabLayout();
  const { stepIndex } = useProgress(lab);
  const recordProgress = useRecordProgress(lab);
  const paneRef = useRef<CodePaneHandle>(null);
  const openStep = { lab, project, stepIndex };
  const editor = useStepEditor(openStep, paneRef);
  const { feedback, runAction, undoFix } = useStepFeedback(openStep, editor.showStepLines);

  const step = getStep(lab.steps, stepIndex);
  const isCompact = isShort || isKeyboardVisible;
  const isLastStep = stepIndex === lab.steps.length - 1;
  const showStep = (index: number): void => recordProgress({ kind: 'stepOpened', stepIndex: index });
  const actionProps = {
    isPassed: feedback?.kind === 'passed',
    isLastStep,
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
            {t(describeStepNumber(lab, stepIndex))} · <SaveStatusText project={project} />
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
          <LabMenu lab={lab} project={project} />
        )}
      </ScreenHeader>
      {!isCompact && (
        <View style={styles.margins}>
          <LabProgressBar lab={lab} />
        </View>
      )}
      <SaveNotice project={project} style={styles.margins} />
      <View style={[styles.body, hasColumns && styles.columns]}>
        <View
          style={hasColumns ? styles.sideGuide : [styles.topGuide, isKeyboardVisible && styles.shortGuide]}
        >
          {!hasColumns && <StepResults {...openStep} feedback={feedback} />}
          <ScrollView key={stepIndex} style={styles.scrollArea} contentContainerStyle={styles.instruction}>
            {isKeyboardVisible && feedback?.kind === 'hint' && feedbackCard}
            <StepInstruction step={step} isCompact={isCompact && !hasColumns} />
          </ScrollView>
          {hasColumns && <StepResults {...openStep} feedback={feedback} />}
        </View>
        <View
          style={hasColumns ? styles.sideWork : [styles.bottomWork, isKeyboardVisible && styles.shrinking]}
        >
          <LabCode {...openStep} editor={editor} paneRef={paneRef} />
          {!isKeyboardVisible && (
            <View style={[styles.footer, !hasColumns && styles.footerMargins]}>
              {feedbackCard && (
                // The card shortens the code pane, which can hide the step's lines.
                <ScrollView style={styles.feedback} onLayout={editor.showStepLines}>
                  {feedbackCard}
                </ScrollView>
              )}
              <StepActions {...actionProps} />
            </View>
          )}
        </View>
      </View>
      <KeyboardSpacer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  headerButton: { marginHorizontal: spacing.xs },
  body: { flex: 1, gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  topGuide: { flexShrink: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  shortGuide: { maxHeight: '30%' },
  sideGuide: { flex: 4, gap: spacing.lg, paddingBottom: spacing.md },
  scrollArea: { flexGrow: 0 },
  instruction: { gap: spacing.sm },
  bottomWork: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  sideWork: { flex: 5 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footerMargins: { paddingHorizontal: spacing.md },
  feedback: { flexGrow: 0, maxHeight: 200 },
});
