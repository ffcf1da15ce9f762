import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import cottage from '../../../../assets/artwork/examples/cottage.webp';
import lighthouse from '../../../../assets/artwork/examples/lighthouse.webp';
import rainbow from '../../../../assets/artwork/examples/rainbow.webp';
import { Card, createStyles, Icon, radius, size, spacing, Text, Touchable, useTheme } from '../../../ui';
import type { ExamplePack } from './ExamplePack';

const COVERS = { cottage, lighthouse, rainbow };

interface ExampleCardProps {
  readonly example: ExamplePack;
  readonly width: number;
  readonly isBusy: boolean;
  readonly onPress: () => void;
}

export function ExampleCard({ example, width, isBusy, onPress }: ExampleCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={{ width }}>
      <Touchable aria-busy={isBusy} onPress={onPress} style={styles.content}>
        <View style={styles.cover}>
          <Image source={COVERS[example.id]} alt="" style={StyleSheet.absoluteFill} />
          <View style={styles.playMark}>
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.onOverlay} />
            ) : (
              <Icon icon={Play} color="onOverlay" size={size.iconSmall} />
            )}
          </View>
        </View>
        <View style={styles.caption}>
          <Text variant="label">{t(example.name)}</Text>
          <Text variant="caption" color="textMuted">
            {t(example.description)}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  cover: {
    aspectRatio: 4 / 3,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  playMark: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.overlay,
  },
  caption: { gap: spacing.xxs, padding: spacing.md },
}));
