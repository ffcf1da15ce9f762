import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import FileCog from 'lucide-react-native/icons/file-cog';
import ImageIcon from 'lucide-react-native/icons/image';
import Repeat from 'lucide-react-native/icons/repeat';
import { MANIFEST_PATH, PACK_ICON_PATH, TICK_JSON_PATH } from '../../../core/pack/packPaths';

interface FormFile {
  readonly title: MessageDescriptor;
  readonly icon: LucideIcon;
  readonly routeName: 'Manifest' | 'EveryTick';
}

/** The files that the tree opens in a form instead of a tab. */
export const FORM_FILES: ReadonlyMap<string, FormFile> = new Map([
  [TICK_JSON_PATH, { title: msg`Every tick`, icon: Repeat, routeName: 'EveryTick' }],
  [MANIFEST_PATH, { title: msg`Manifest`, icon: FileCog, routeName: 'Manifest' }],
  [PACK_ICON_PATH, { title: msg`Pack icon`, icon: ImageIcon, routeName: 'Manifest' }],
]);
