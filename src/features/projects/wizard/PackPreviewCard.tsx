import { useLingui } from '@lingui/react/macro';
import { base64 } from '@scure/base';
import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { stripFormatting } from '../../../core/text';
import { usePreference } from '../../../store';
import { Card, spacing, Text, useIsWide } from '../../../ui';
import { renderPackIcon } from '../../icons';
import { COVER_ASPECT_RATIO, IconCover } from '../card/IconCover';
import { IconTile } from '../card/IconTile';
import type { WizardValues } from './wizardSchema';

/** Shows the new pack as the form is filled in. It repeats the fields, so screen readers skip it. */
export function PackPreviewCard({ control }: { readonly control: Control<WizardValues> }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const [backdropId] = usePreference('backdropId');
  const [name, description, { iconPackId, iconKey }] = useWatch({
    control,
    name: ['name', 'description', 'icon'],
  });
  const iconSource = useMemo(
    () => ({ uri: `data:image/png;base64,${base64.encode(renderPackIcon({ iconPackId, iconKey }))}` }),
    [iconPackId, iconKey],
  );

  return (
    <Card aria-hidden style={!isWide && styles.narrowCard}>
      {isWide ? (
        <View style={styles.cover}>
          <IconCover iconSource={iconSource} backdropId={backdropId} />
        </View>
      ) : (
        <IconTile source={iconSource} style={styles.icon} />
      )}
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={isWide ? 2 : 1}>
          {stripFormatting(name).trim() || t`My pack`}
        </Text>
        <Text variant="bodySmall" color="textMuted" numberOfLines={isWide ? 4 : 1}>
          {stripFormatting(description).trim() || t`What does your pack do?`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCard: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  icon: { height: spacing.xxxl + spacing.sm },
  texts: { flexShrink: 1, gap: spacing.xs, padding: spacing.lg },
});
