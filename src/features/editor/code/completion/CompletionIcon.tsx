import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Box from 'lucide-react-native/icons/box';
import Braces from 'lucide-react-native/icons/braces';
import Brackets from 'lucide-react-native/icons/brackets';
import CaseLower from 'lucide-react-native/icons/case-lower';
import FileCode from 'lucide-react-native/icons/file-code';
import Hash from 'lucide-react-native/icons/hash';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Tag from 'lucide-react-native/icons/tag';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasIdentifier, resolveBlock, resolveItem } from '../../../../core/catalog';
import type { Completion, CompletionKind } from '../../../../core/language';
import { BlockThumbnail, type ColorName, Icon, ItemThumbnail, size, spacing } from '../../../../ui';

const THUMBNAIL_SIZE = size.iconLarge + spacing.xs;

const ICONS: Readonly<Record<CompletionKind, { icon: LucideIcon; color: ColorName }>> = {
  command: { icon: SquareTerminal, color: 'command' },
  keyword: { icon: CaseLower, color: 'command' },
  selector: { icon: AtSign, color: 'selector' },
  selectorKey: { icon: Brackets, color: 'selector' },
  block: { icon: Box, color: 'identifier' },
  item: { icon: Pickaxe, color: 'identifier' },
  entity: { icon: PawPrint, color: 'identifier' },
  identifier: { icon: Sparkles, color: 'identifier' },
  property: { icon: Braces, color: 'selector' },
  function: { icon: FileCode, color: 'identifier' },
  objective: { icon: Trophy, color: 'number' },
  tag: { icon: Tag, color: 'string' },
  value: { icon: Hash, color: 'coordinate' },
  snippet: { icon: Puzzle, color: 'accent' },
};

type CompletionIconProps = Pick<Completion, 'kind' | 'label'>;

export const CompletionIcon = memo(function CompletionIcon(props: CompletionIconProps): ReactNode {
  return <View style={styles.container}>{renderIcon(props)}</View>;
});

function renderIcon({ kind, label }: CompletionIconProps): ReactNode {
  if (kind === 'item' && label !== 'air' && hasIdentifier('item', label))
    return <ItemThumbnail {...resolveItem(label)} size={THUMBNAIL_SIZE} />;
  const blockId = kind === 'block' ? resolveBlock(label)?.id : undefined;
  if (blockId === undefined || blockId === 'air') return <Icon {...ICONS[kind]} />;
  return <BlockThumbnail id={blockId} size={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({ container: { width: THUMBNAIL_SIZE, alignItems: 'center' } });
