import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  Divider,
  Icon,
  radius,
  Sheet,
  size,
  spacing,
  Text,
  Touchable,
  useDeferredSelection,
  useHasLargeText,
} from '../../../ui';
import { useToolSheet } from '../workspace/useWorkspace';
import {
  useWorkspaceActions,
  type WorkspaceAction,
  type WorkspaceActionName,
} from '../workspace/useWorkspaceActions';

const ACTION_GROUPS: readonly (readonly WorkspaceActionName[])[] = [
  ['export', 'builders', 'manifest', 'updatePack'],
  ['undo', 'redo', 'openSnippets', 'openHelp', 'problems', 'fixAll'],
  ['openFind', 'search', 'quickOpen', 'symbols'],
  ['split', 'pinPreview', 'theme', 'textSettings', 'shortcuts'],
];

export function ToolMenu(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const sheetProps = useToolSheet('menu');
  const actions = useWorkspaceActions();
  const { selectValue, onClosed } = useDeferredSelection<WorkspaceActionName>(
    (name) => actions[name].onPress(),
    sheetProps.onClose,
  );

  return (
    <Sheet {...sheetProps} title={t`More`} layout="rows" onClosed={onClosed}>
      {ACTION_GROUPS.map((names, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && <Divider />}
          <View style={styles.group}>
            {names.map((name) => (
              <MenuItem key={name} {...actions[name]} onPress={() => selectValue(name)} />
            ))}
          </View>
        </Fragment>
      ))}
    </Sheet>
  );
}

function MenuItem({ label, icon, isChecked, isDisabled, onPress }: WorkspaceAction): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.item, { width: hasLargeText ? '100%' : '50%' }]}
    >
      <View style={[styles.iconFrame, isChecked && styles.checkedIconFrame]}>
        <Icon icon={icon} color={isChecked ? 'onAccent' : 'text'} />
      </View>
      <Text variant={isChecked ? 'label' : 'row'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  item: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  iconFrame: { padding: spacing.sm, borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  checkedIconFrame: { backgroundColor: colors.accent },
  label: { flex: 1 },
}));
