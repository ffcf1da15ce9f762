import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SimulationResult } from '../../../core/simulator';
import { createStyles, spacing } from '../../../ui';
import { FormattedText } from './FormattedText';

/** The title and subtitle, with the game's hard drop shadow. They sit above the centre, clear of the build. */
export function TitleOverlay({ result: { screenText } }: { readonly result: SimulationResult }): ReactNode {
  const styles = useStyles();
  const textProps = { align: 'center', numberOfLines: 3, style: styles.text } as const;
  return (
    <View style={styles.layer}>
      {screenText.title !== undefined && (
        <FormattedText {...textProps} variant="display" text={screenText.title} />
      )}
      {screenText.subtitle !== undefined && (
        <FormattedText {...textProps} variant="title" text={screenText.subtitle} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    bottom: '44%',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  text: {
    textShadowColor: colors.overlay,
    textShadowOffset: { width: spacing.xxs, height: spacing.xxs },
    textShadowRadius: 1,
  },
}));
