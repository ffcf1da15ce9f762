import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import SquareArrowDownLeft from 'lucide-react-native/icons/square-arrow-down-left';
import SquareArrowDownRight from 'lucide-react-native/icons/square-arrow-down-right';
import SquareArrowUpLeft from 'lucide-react-native/icons/square-arrow-up-left';
import SquareArrowUpRight from 'lucide-react-native/icons/square-arrow-up-right';
import type { CropCorner } from '../../../core/builders/image/cropRectangle';

interface LabelledCorner extends CropCorner {
  readonly label: MessageDescriptor;
  readonly icon: LucideIcon;
}

export const CROP_CORNERS: readonly LabelledCorner[] = [
  { verticalEdge: 'top', horizontalEdge: 'left', label: msg`Top left corner`, icon: SquareArrowUpLeft },
  { verticalEdge: 'top', horizontalEdge: 'right', label: msg`Top right corner`, icon: SquareArrowUpRight },
  {
    verticalEdge: 'bottom',
    horizontalEdge: 'left',
    label: msg`Bottom left corner`,
    icon: SquareArrowDownLeft,
  },
  {
    verticalEdge: 'bottom',
    horizontalEdge: 'right',
    label: msg`Bottom right corner`,
    icon: SquareArrowDownRight,
  },
];
