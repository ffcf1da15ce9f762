import { useLingui } from '@lingui/react/macro';
import Blocks from 'lucide-react-native/icons/blocks';
import Info from 'lucide-react-native/icons/info';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SimulationResult } from '../../../core/simulator';
import { Icon, size, spacing, Text } from '../../../ui';
import type { SceneContent } from '../scene/buildSceneContent';
import { OverlayPanel } from './OverlayPanel';
import { overlayStyles } from './overlayStyles';

export function CappedNotice({ content }: { readonly content: SceneContent | undefined }): ReactNode {
  const { t } = useLingui();
  if (!content?.result.isCapped && !content?.mesh.isCapped) return null;
  return (
    <SceneNotice
      icon={Info}
      title={t`Too big to show in full`}
      description={t`This is a limit of the preview, not of the game.`}
    />
  );
}

export function EmptyNotice({ result }: { readonly result: SimulationResult }): ReactNode {
  const { t } = useLingui();
  if (result.steps.length > 0 || result.warnings.length > 0 || result.hasPendingWork) return null;
  return (
    <SceneNotice
      icon={Blocks}
      title={t`Nothing to show yet`}
      description={t`Write a setblock or fill command and watch it appear here.`}
    />
  );
}

interface SceneNoticeProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description: string;
}

function SceneNotice({ icon, title, description }: SceneNoticeProps): ReactNode {
  return (
    <OverlayPanel role="status" style={styles.panel}>
      <Icon icon={icon} color="accent" size={size.iconLarge} />
      <View style={overlayStyles.shrinking}>
        <Text variant="label">{title}</Text>
        <Text variant="bodySmall">{description}</Text>
      </View>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
