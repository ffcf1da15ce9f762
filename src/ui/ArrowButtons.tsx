import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

interface ArrowButtonsProps {
  /** The length of each offset. */
  readonly step: number;
  /** `x` grows to the right and `y` downwards. */
  readonly onMove: (offset: { x: number; y: number }) => void;
}

/** The four buttons that stand in for a drag. The parent lays them out. */
export function ArrowButtons({ step, onMove }: ArrowButtonsProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <IconButton icon={ArrowLeft} label={t`Move left`} onPress={() => onMove({ x: -step, y: 0 })} />
      <IconButton icon={ArrowRight} label={t`Move right`} onPress={() => onMove({ x: step, y: 0 })} />
      <IconButton icon={ArrowUp} label={t`Move up`} onPress={() => onMove({ x: 0, y: -step })} />
      <IconButton icon={ArrowDown} label={t`Move down`} onPress={() => onMove({ x: 0, y: step })} />
    </>
  );
}
