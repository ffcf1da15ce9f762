import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SceneView } from '../../preview';
import type { PreviewContent } from './useBuildPreview';

interface BuildPreviewProps {
  /** Until it is defined, only the sky shows. */
  readonly content: PreviewContent | undefined;
  readonly progress: number | undefined;
}

export function BuildPreview({ content, progress }: BuildPreviewProps): ReactNode {
  const { t } = useLingui();

  function describeCounts({ blockCount, program: { commandCount } }: PreviewContent): string {
    const blocks = t({ message: plural(blockCount, { one: '# block', other: '# blocks' }) });
    const commands = t({ message: plural(commandCount, { one: '# command', other: '# commands' }) });
    return `${blocks} · ${commands}`;
  }

  return (
    <SceneView
      result={content?.result}
      progress={progress}
      label={content && describeCounts(content)}
      highlightedBoxes={content?.highlightedBoxes}
      hasLayerSlider
    />
  );
}
