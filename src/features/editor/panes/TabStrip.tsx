import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { closeTab, getPaneTab, type PaneId } from '../../../core/editing/editorSession';
import { getFileTitle } from '../../../core/editing/packEntry';
import { hasError } from '../../../core/language';
import { getBaseName } from '../../../core/paths/relativePaths';
import {
  createStyles,
  Icon,
  IconButton,
  size,
  spacing,
  Text,
  TONE_ICONS,
  Touchable,
  useIsWide,
} from '../../../ui';
import { usePackDiagnostics } from '../workspace/PackDiagnosticsProvider';
import { useWorkspace } from '../workspace/useWorkspace';
import { useWorkspaceActions } from '../workspace/useWorkspaceActions';
import { FileTab } from './FileTab';

export function TabStrip({ paneId }: { readonly paneId: PaneId }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { session, updateSession, focusedPaneId, openLocation } = useWorkspace();
  const { newTab } = useWorkspaceActions();
  const selectedPath = getPaneTab(session, paneId);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [selectedTabCenter, setSelectedTabCenter] = useState(0);
  const [viewportWidth, setViewportWidth] = useState(0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedTabCenter - viewportWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedTabCenter, viewportWidth, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        role="toolbar"
        aria-label={t`Open files`}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={styles.tabs}
      >
        {session.openTabs.map((path) => (
          <FileTab
            key={path}
            title={getTabTitle(path, session.openTabs)}
            isSelected={path === selectedPath}
            isPaneFocused={paneId === focusedPaneId}
            onSelect={() => openLocation({ path }, paneId)}
            onClose={() => updateSession(closeTab(session, path))}
            onLayout={({ nativeEvent: { layout } }) =>
              path === selectedPath && setSelectedTabCenter(layout.x + layout.width / 2)
            }
          />
        ))}
      </ScrollView>
      <IconButton {...newTab} />
      {paneId === 'primary' && <ProblemCountButton />}
    </View>
  );
}

/** The file's name, with its directory only when another tab has the same name. */
function getTabTitle(path: string, openTabs: readonly string[]): string {
  const isAmbiguous = openTabs.some((tab) => tab !== path && getBaseName(tab) === getBaseName(path));
  return isAmbiguous ? getFileTitle(path) : getBaseName(getFileTitle(path));
}

function ProblemCountButton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const diagnostics = usePackDiagnostics() ?? [];
  const { problems } = useWorkspaceActions();
  const problemCount = diagnostics.length;
  if (problemCount === 0) return null;

  const tone = hasError(diagnostics) ? 'error' : 'warning';
  const label = t`${plural(problemCount, { one: '# problem', other: '# problems' })}`;
  return (
    <Touchable aria-label={label} onPress={problems.onPress} style={styles.problemButton}>
      <Icon icon={TONE_ICONS[tone]} color={tone} size={size.iconSmall} />
      <Text variant="captionStrong" color={tone}>
        {isWide ? label : problemCount}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 0 },
  problemButton: {
    marginLeft: 'auto',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
