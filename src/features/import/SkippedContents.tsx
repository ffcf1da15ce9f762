import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Earth from 'lucide-react-native/icons/earth';
import Palette from 'lucide-react-native/icons/palette';
import Shirt from 'lucide-react-native/icons/shirt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { SkippedContent } from '../../core/pack/import/importResult';
import { ListRow, Section } from '../../ui';
import { describeManifestFailure } from './describeImportFailure';

export function SkippedContents({ contents }: { readonly contents: readonly SkippedContent[] }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Not imported`} footnote={t`Keep the original file if you need these in the game.`}>
      {contents.map((content, contentIndex) => {
        const { icon, description } = describeContent(content);
        return <ListRow key={contentIndex} icon={icon} title={content.name} subtitle={t(description)} />;
      })}
    </Section>
  );
}

function describeContent(content: SkippedContent): { icon: LucideIcon; description: MessageDescriptor } {
  switch (content.kind) {
    case 'resourcePack':
      return { icon: Palette, description: msg`Resource pack` };
    case 'skinPack':
      return { icon: Shirt, description: msg`Skin pack` };
    case 'world':
      return { icon: Earth, description: msg`World` };
    case 'javaPack':
      return { icon: Coffee, description: msg`This is for Java Edition` };
    case 'invalidManifest':
      return { icon: TriangleAlert, description: describeManifestFailure(content.cause) };
  }
}
