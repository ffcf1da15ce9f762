import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from './theme/tokens';

const MAX_HEIGHT = 220;

/** The picture above a state's message. `source` is an image from `artwork.ts`. */
export function StateArtwork({ source }: { readonly source: number }): ReactNode {
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height / 4);
  return <Image source={source} alt="" contentFit="contain" style={[styles.artwork, { height }]} />;
}

const styles = StyleSheet.create({ artwork: { width: '100%', marginBottom: spacing.sm } });
