import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, spacing, Text, Touchable } from '../../../ui';
import type { BuilderEntry } from '../builderEntries';

interface BuilderCardProps {
  readonly entry: BuilderEntry;
  readonly isLocked: boolean;
  readonly onPress: () => void;
}

export function BuilderCard({ entry, isLocked, onPress }: BuilderCardProps): ReactNode {
  const { t } = useLingui();
  return (
    <Card style={styles.growing}>
      <Touchable onPress={onPress} style={styles.growing}>
        <Image source={entry.cover} alt="" contentFit="cover" style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="heading">{t(entry.title)}</Text>
          <Text variant="caption" color="textMuted">
            {t(entry.description)}
          </Text>
          {isLocked && (
            <View style={styles.badge}>
              <Badge tone="accent" icon={Lock}>
                <Trans>Pro</Trans>
              </Badge>
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  texts: { gap: spacing.xxs, padding: spacing.md },
  // On the cover's bottom corner, where it hides only the ground.
  badge: { position: 'absolute', bottom: '100%', right: 0, padding: spacing.sm },
});
