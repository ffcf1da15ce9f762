import { drawIcon, encodeDrawing } from '../../core/art/icons';
import { PACK_ICON_SIZE } from '../../core/pack/packIcon';
import { getBackgroundColor, getIcon, type IconChoice } from './iconChoice';

/** Returns the bytes of pack_icon.png. To show an icon, use `IconImage`, which encodes nothing. */
export function renderPackIcon(choice: IconChoice): Uint8Array {
  const resolvedIcon = getIcon(choice);
  const size = { width: PACK_ICON_SIZE, height: PACK_ICON_SIZE };
  return encodeDrawing(drawIcon(resolvedIcon.icon.grid, getBackgroundColor(resolvedIcon), size));
}
