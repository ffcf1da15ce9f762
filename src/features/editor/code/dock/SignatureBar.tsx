import { useLingui } from '@lingui/react/macro';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import type { Signature, SignatureHelp } from '../../../../core/language';
import { createStyles, fontFamily, radius, size, spacing, Text, Touchable } from '../../../../ui';

interface SignatureBarProps {
  readonly help: SignatureHelp;
  readonly onPress: () => void;
}

/** The width that stays visible after the active parameter. */
const SCROLL_MARGIN = spacing.xxxl;

/** Shows the shape of the command at the caret, marks the current argument, and steps through overloads. */
export function SignatureBar({ help: { commandName, signatures }, onPress }: SignatureBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  // Stored by text, because typing narrows the list and shifts its indexes.
  const [chosenText, setChosenText] = useState<string>();
  const signatureIndex = Math.max(
    0,
    signatures.findIndex((signature) => formatSignature(signature) === chosenText),
  );
  const { parameterLabels = [], activeParameterIndex } = signatures[signatureIndex] ?? {};
  const nextSignature = signatures[(signatureIndex + 1) % signatures.length];

  function scrollToParameter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflowWidth = layout.x + layout.width + SCROLL_MARGIN - visibleWidth;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, Math.min(overflowWidth, layout.x)), animated: false });
  }

  return (
    <View role="group" aria-label={t`Command help`} style={styles.bar}>
      <ScrollView
        key={commandName}
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <Touchable onPress={() => onPress()} style={styles.signature}>
          <Text variant="codeSmall">{commandName}</Text>
          {parameterLabels.map((label, index) =>
            index === activeParameterIndex ? (
              <View
                // A new key makes the view report its layout again.
                key={`${index}/${signatureIndex}/${visibleWidth}`}
                onLayout={scrollToParameter}
                style={styles.activeParameter}
              >
                <Text variant="codeSmall" color="accent" style={styles.activeLabel}>
                  {label}
                </Text>
              </View>
            ) : (
              <Text key={index} variant="codeSmall" color="textMuted">
                {label}
              </Text>
            ),
          )}
        </Touchable>
      </ScrollView>
      {nextSignature && signatures.length > 1 && (
        <Touchable
          aria-label={t`Next way to write it`}
          onPress={() => setChosenText(formatSignature(nextSignature))}
          style={styles.stepper}
        >
          <View style={styles.stepperBadge}>
            <Text
              variant="captionStrong"
              color="textMuted"
            >{`${signatureIndex + 1}/${signatures.length}`}</Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

function formatSignature({ parameterLabels }: Signature): string {
  return parameterLabels.join(' ');
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flex: 1, flexDirection: 'row' },
  signature: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  activeParameter: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.accentSurface,
  },
  activeLabel: { fontFamily: fontFamily.monoSemibold },
  stepper: { minWidth: size.touchTarget, paddingHorizontal: spacing.xs, justifyContent: 'center' },
  stepperBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
