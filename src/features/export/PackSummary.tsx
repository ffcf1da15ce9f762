import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Package from 'lucide-react-native/icons/package';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPngUri } from '../../core/art/formatPngUri';
import { formatVersion } from '../../core/catalog/gameVersion';
import { findManifest } from '../../core/pack/manifest';
import type { PackFiles } from '../../core/pack/packFiles';
import { getFunctionName, PACK_ICON_PATH } from '../../core/pack/packPaths';
import { readPackTitle } from '../../core/pack/packTitle';
import { Badge, createStyles, Icon, radius, size, spacing, Text, useHasLargeText } from '../../ui';

export interface PackSummaryProps {
  readonly name: string;
  readonly files: PackFiles;
}

interface PackDetails {
  readonly description: string;
  readonly version?: string;
  readonly functionCount: number;
  readonly iconUri?: string;
}

const ICON_SIZE = 64;

/** Encoding a larger icon as a data URI would stall a phone. */
const MAX_ICON_BYTE_LENGTH = 512 * 1024;

export function PackSummary({ name, files }: PackSummaryProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { description, version, functionCount, iconUri } = useMemo(() => readPackDetails(files), [files]);

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={styles.icon}>
        {iconUri === undefined ? (
          <Icon icon={Package} color="textMuted" size={size.iconLarge} />
        ) : (
          <Image source={iconUri} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={3}>
          {name}
        </Text>
        {description !== '' && description !== name && (
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        )}
        <View style={styles.badges}>
          {version !== undefined && <Badge>{t`Version ${version}`}</Badge>}
          <Badge>{t`${plural(functionCount, { one: '# function', other: '# functions' })}`}</Badge>
        </View>
      </View>
    </View>
  );
}

function readPackDetails(files: PackFiles): PackDetails {
  const version = findManifest(files)?.version;
  const iconBytes = files.get(PACK_ICON_PATH);
  const canShowIcon = iconBytes !== undefined && iconBytes.length <= MAX_ICON_BYTE_LENGTH;
  return {
    description: readPackTitle(files).description,
    version: version && formatVersion(version),
    functionCount: [...files.keys()].filter((path) => getFunctionName(path) !== undefined).length,
    iconUri: canShowIcon ? formatPngUri(iconBytes) : undefined,
  };
}

const useStyles = createStyles(({ colors }) => ({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
