import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { SimulationResult } from '../../../core/simulator';
import { Text } from '../../../ui';
import { describeBuild } from '../scene/describeScene';
import { OverlayPanel } from './OverlayPanel';
import { overlayStyles } from './overlayStyles';

export function BuildSummary({ result }: { readonly result: SimulationResult }): ReactNode {
  const { i18n } = useLingui();
  const description = describeBuild(result, i18n);
  if (description === undefined) return null;
  return (
    <OverlayPanel style={overlayStyles.chip}>
      <Text variant="captionStrong" style={overlayStyles.shrinking}>
        {description}
      </Text>
    </OverlayPanel>
  );
}
