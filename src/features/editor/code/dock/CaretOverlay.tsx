import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Completion, Fix } from '../../../../core/language';
import type { CaretProblem } from '../../../../editor-page/protocol';
import { createStyles, playHaptic, radius, shadow, spacing, useIsWide } from '../../../../ui';
import { CompletionList } from '../completion/CompletionList';
import { getDockedListHeight, getFloatingListFrame } from '../completion/listLayout';
import { useRowHeight } from '../completion/useRowHeight';
import type { PageConnection } from '../page/PageConnection';
import { useEditorStatus } from '../page/useEditorStatus';
import { MessagePreview } from './MessagePreview';
import { ProblemCard } from './ProblemCard';

interface CaretOverlayProps {
  readonly connection: PageConnection;
  readonly hasProblemCard: boolean;
  readonly canApplyFix: (fix: Fix) => boolean;
  readonly onApplyFix: (problem: CaretProblem, fix: Fix) => void;
}

/** Room for the caret's line. */
const MIN_UNCOVERED_HEIGHT = 40;

/**
 * The completion list, the problem card and the message preview. They come and go with each keystroke, so
 * they lie over the page instead of resizing it, and the page keeps the caret above them.
 */
export function CaretOverlay({
  connection,
  hasProblemCard,
  canApplyFix,
  onApplyFix,
}: CaretOverlayProps): ReactNode {
  const styles = useStyles();
  const status = useEditorStatus(connection);
  const isWide = useIsWide();
  const rowHeight = useRowHeight();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [dockedHeight, setDockedHeight] = useState(0);
  const isDockVisible = area.height - dockedHeight >= MIN_UNCOVERED_HEIGHT;
  const bottomInset = isDockVisible ? dockedHeight : 0;
  const { completion, problemLineBottom = Infinity, formattedText, find, isFocused } = status ?? {};
  const floatingFrame = completion && isWide ? getFloatingListFrame(completion, area, rowHeight) : undefined;
  const hasDockedList = completion !== undefined && !floatingFrame;
  // The find bar needs the room for its matches.
  const isFinding = find !== undefined && !isFocused;
  const problem = hasProblemCard && !completion && !isFinding ? status?.problem : undefined;
  // On a wide window, the card rises from the bottom edge into a gap below its line.
  const gapLine = isWide && isDockVisible ? problem?.line : undefined;
  const inlineCardStyle = gapLine !== undefined && {
    marginLeft: spacing.xxl,
    transform: [{ translateY: Math.min(0, problemLineBottom + dockedHeight - area.height) }],
  };

  useEffect(() => {
    const lineGap = gapLine === undefined ? null : { line: gapLine, height: bottomInset };
    connection.configurePage({ bottomInset, lineGap });
  }, [connection, bottomInset, gapLine]);
  useEffect(() => () => connection.configurePage({ bottomInset: 0, lineGap: null }), [connection]);

  const acceptCompletion = useCallback(
    ({ kind, label }: Completion) => {
      playHaptic('selection');
      connection.sendCommand({ kind: 'acceptCompletion', completion: { kind, label } });
    },
    [connection],
  );

  function renderDockedContent(): ReactNode {
    if (hasDockedList) {
      return (
        <View style={[styles.dockedList, { height: getDockedListHeight(completion, area, rowHeight) }]}>
          <CompletionList completion={completion} onAccept={acceptCompletion} />
        </View>
      );
    }
    if (problem) {
      return (
        <ProblemCard
          diagnostic={problem.diagnostic}
          fixes={problem.fixes.filter(canApplyFix)}
          onApplyFix={(fix) => onApplyFix(problem, fix)}
        />
      );
    }
    return formattedText !== undefined && !isFinding && <MessagePreview formattedText={formattedText} />;
  }

  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={layoutStyles.overlay}>
      <View
        aria-hidden={!isDockVisible}
        onLayout={({ nativeEvent }) => setDockedHeight(nativeEvent.layout.height)}
        style={isDockVisible ? inlineCardStyle : layoutStyles.offScreen}
      >
        {renderDockedContent()}
      </View>
      {completion && floatingFrame && (
        <View style={[styles.floatingList, floatingFrame]}>
          <CompletionList completion={completion} onAccept={acceptCompletion} />
        </View>
      )}
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // The content stays mounted, so that it is measured again when it changes.
  offScreen: { position: 'absolute', top: '100%', width: '100%' },
});

const useStyles = createStyles(({ colors, colorScheme }) => ({
  dockedList: { backgroundColor: colors.surface, boxShadow: `0 -1px 0 ${colors.border}` },
  floatingList: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadow.floating}`,
  },
}));
