import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import FileCode from 'lucide-react-native/icons/file-code';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { SymbolKind } from '../../../core/language';

export const SYMBOL_KINDS: Readonly<Record<SymbolKind, { title: MessageDescriptor; icon: LucideIcon }>> = {
  function: { title: msg`Function`, icon: FileCode },
  objective: { title: msg`Scoreboard objective`, icon: Trophy },
  tag: { title: msg`Tag`, icon: Tag },
  scoreHolder: { title: msg`Fake player`, icon: Hash },
};
