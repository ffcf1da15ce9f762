import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { stripFormatting } from '../../../core/text';
import { Card, radius, spacing, Text, useHasLargeText, useIsWide } from '../../../ui';
import { IconImage } from '../../icons';
import { COVER_ASPECT_RATIO } from '../card/IconCover';
import type { WizardValues } from './wizardSchema';

/** Shows the new pack as the form is filled in. It repeats the fields, so screen readers skip it. */
export function PackPreviewCard({ control }: { readonly control: Control<WizardValues> }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const [name, description, icon] = useWatch({ control, name: ['name', 'description', 'icon'] });
  if (hasLargeText && !isWide) return null;

  return (
    <Card aria-hidden style={!isWide && styles.narrowCard}>
      <IconImage choice={icon} style={isWide ? styles.cover : styles.icon} />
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
  icon: { height: spacing.xxxl + spacing.sm, aspectRatio: 1, borderRadius: radius.small },
  texts: { flexShrink: 1, gap: spacing.xs, padding: spacing.lg },
});
