import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getBoxSize } from '../../../core/geometry/box';
import type { SimulationResult } from '../../../core/simulator';
import { Text } from '../../../ui';
import { OverlayPanel } from './OverlayPanel';
import { overlayStyles } from './overlayStyles';

export function BuildSummary({
  result: { world, bounds },
}: {
  readonly result: SimulationResult;
}): ReactNode {
  const { t } = useLingui();
  if (bounds === undefined) return null;
  const { blockCount } = world;
  const { x, y, z } = getBoxSize(bounds);
  return (
    <OverlayPanel style={overlayStyles.chip}>
      <Text variant="captionStrong" style={overlayStyles.shrinking}>
        {t({ message: plural(blockCount, { one: '# block', other: '# blocks' }) })} · {x} × {y} × {z}
      </Text>
    </OverlayPanel>
  );
}
