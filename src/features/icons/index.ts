import type { ReactNode } from 'react';
import { createDefaultPackIcon } from '../../core/pack/packIcon';

export interface IconChoice {
  readonly iconPackId: string;
  readonly iconKey: string;
}

export const DEFAULT_ICON_CHOICE: IconChoice = { iconPackId: 'starter', iconKey: 'grass_block' };

/** Renders nothing while the default icon is the only one. */
export function IconPicker(_props: {
  value: IconChoice | undefined;
  onChange: (choice: IconChoice) => void;
}): ReactNode {
  return null;
}

/** Returns the bytes of pack_icon.png. */
export function renderPackIcon(_choice: IconChoice): Uint8Array {
  return createDefaultPackIcon();
}
