import { Trans } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARTWORK, Card, spacing, Text, useHasLargeText, useIsWide } from '../../ui';

/** The empty state of Projects. It is short, to leave room for the examples. `children` are its buttons. */
export function FirstPackCard({ children }: { readonly children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const actions = <View style={styles.actions}>{children}</View>;
  return (
    <Card style={isWide ? styles.wideCard : styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            <Trans>Create your first pack</Trans>
          </Text>
          <Text variant={isWide ? 'body' : 'bodySmall'} color="textMuted">
            <Trans>Write commands, watch them build in 3D, then send them to your game.</Trans>
          </Text>
          {isWide && actions}
        </View>
        {(isWide || !hasLargeText) && (
          <Image source={ARTWORK.emptyProjects} alt="" contentFit="contain" style={styles.artwork} />
        )}
      </View>
      {!isWide && actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  wideCard: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  artwork: { width: '40%', maxWidth: 190, aspectRatio: 6 / 5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
});
