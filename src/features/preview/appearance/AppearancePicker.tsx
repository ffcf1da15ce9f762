import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKDROPS, CHARACTER_LOOKS } from '../../../core/art';
import { usePreference } from '../../../store';
import { spacing, Text } from '../../../ui';
import { BACKDROP_OPTIONS, LOOK_OPTIONS } from './appearanceOptions';
import { AppearanceTile } from './AppearanceTile';

export function AppearancePicker(): ReactNode {
  const { t } = useLingui();
  const [backdropId, setBackdropId] = usePreference('backdropId');
  const [lookIndex, setLookIndex] = usePreference('characterLook');
  return (
    <>
      <TileGroup title={t`Backdrop`}>
        {BACKDROPS.map(({ id, name }) => (
          <AppearanceTile
            key={id}
            option={BACKDROP_OPTIONS[name]}
            contentFit="cover"
            isSelected={id === backdropId}
            onPress={() => setBackdropId(id)}
          />
        ))}
      </TileGroup>
      <TileGroup title={t`Your character`}>
        {CHARACTER_LOOKS.map(({ name }, index) => (
          <AppearanceTile
            key={name}
            option={LOOK_OPTIONS[name]}
            contentFit="contain"
            isSelected={index === lookIndex}
            onPress={() => setLookIndex(index)}
          />
        ))}
      </TileGroup>
    </>
  );
}

function TileGroup({ title, children }: { readonly title: string; readonly children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="captionStrong" color="textMuted">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
});
