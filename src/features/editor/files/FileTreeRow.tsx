import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import File from 'lucide-react-native/icons/file';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TreeRow } from '../../../core/editing/listTreeRows';
import { getFileTitle, isFunctionEntry } from '../../../core/editing/packEntry';
import type { ProblemSummary } from '../../../core/editing/summarizeProblems';
import { isTextPath } from '../../../core/pack/packText';
import { getBaseName } from '../../../core/paths/relativePaths';
import {
  Badge,
  createStyles,
  Icon,
  IconButton,
  radius,
  size,
  spacing,
  Text,
  TONE_ICONS,
  Touchable,
} from '../../../ui';
import { FORM_FILES } from './formFiles';

interface FileTreeRowProps {
  readonly row: TreeRow;
  readonly problems?: ProblemSummary;
  readonly isActive: boolean;
  /** A long press opens the menu either way. */
  readonly hasMenuButton: boolean;
  readonly onPress: () => void;
  readonly onOpenMenu?: () => void;
}

const MAX_INDENTED_DEPTH = 4;

export function FileTreeRow({
  row,
  problems,
  isActive,
  hasMenuButton,
  onPress,
  onOpenMenu,
}: FileTreeRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const formFile = FORM_FILES.get(row.path);
  const name = formFile ? t(formFile.title) : getBaseName(getFileTitle(row.path));
  const problemTone = problems?.hasError ? 'error' : 'warning';
  const paddingLeft = spacing.sm + Math.min(row.depth, MAX_INDENTED_DEPTH) * spacing.md;
  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <Touchable
        aria-expanded={row.isDirectory ? row.isExpanded : undefined}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[styles.target, { paddingLeft }]}
      >
        <Icon icon={formFile?.icon ?? getRowIcon(row)} color={isActive ? 'accent' : 'textMuted'} />
        <Text
          variant="row"
          color={isActive ? 'accent' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {name}
        </Text>
        {problems && (
          <Badge tone={problemTone} icon={TONE_ICONS[problemTone]}>
            {problems.problemCount}
          </Badge>
        )}
      </Touchable>
      {hasMenuButton && onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          label={t`Options for ${name}`}
          variant={isActive ? 'link' : 'ghost'}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

function getRowIcon(row: TreeRow): LucideIcon {
  if (row.isDirectory) return row.isExpanded ? FolderOpen : Folder;
  if (isFunctionEntry(row)) return FileCode;
  return isTextPath(row.path) ? FileText : File;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  activeRow: { backgroundColor: colors.accentSurface },
  target: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
