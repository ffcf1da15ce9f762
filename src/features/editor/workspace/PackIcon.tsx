import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../../ui';
import { usePackIconUri, type OpenProject } from '../../storage';

const ICON_SIZE = 36;
/** Encoding a larger file would delay the editor's first frame. */
const MAX_ICON_BYTE_LENGTH = 128 * 1024;

export function PackIcon({ project }: { readonly project: OpenProject }): ReactNode {
  const iconUri = usePackIconUri(project, MAX_ICON_BYTE_LENGTH);
  return iconUri !== undefined && <Image source={iconUri} alt="" style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZE, height: ICON_SIZE, marginRight: spacing.sm, borderRadius: radius.small },
});
