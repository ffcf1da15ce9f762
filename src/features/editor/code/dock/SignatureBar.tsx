import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Signature, SignatureHelp } from '../../../../core/language';
import { createStyles, fontFamily, radius, size, spacing, Text, Touchable } from '../../../../ui';

interface SignatureBarProps {
  readonly help: SignatureHelp;
  readonly onPress: () => void;
}

/** Shows the shape of the command at the caret, marks the current argument, and steps through overloads. */
export function SignatureBar({ help: { commandName, signatures }, onPress }: SignatureBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  // Stored by text, because typing narrows the list and shifts its indexes.
  const [chosenText, setChosenText] = useState<string>();
  const signatureIndex = Math.max(
    0,
    signatures.findIndex((signature) => formatSignature(signature) === chosenText),
  );
  const { parameterLabels = [], activeParameterIndex } = signatures[signatureIndex] ?? {};
  const nextSignature = signatures[(signatureIndex + 1) % signatures.length];
  const activeIndex = activeParameterIndex ?? parameterLabels.length;
  const precedingLabels = parameterLabels.slice(0, activeIndex);
  const [activeLabel, ...followingLabels] = parameterLabels.slice(activeIndex);
  const counterText = `${signatureIndex + 1}/${signatures.length}`;

  return (
    <View role="group" aria-label={t`Command help`} style={styles.bar}>
      <Touchable onPress={() => onPress()} style={styles.signature}>
        <Text variant="codeSmall" color="textMuted" numberOfLines={1} style={styles.precedingText}>
          <Text variant="codeSmall">{commandName}</Text> {precedingLabels.join(' ')}
        </Text>
        {activeLabel !== undefined && (
          <View style={styles.activeParameter}>
            <Text variant="codeSmall" color="accent" numberOfLines={1} style={styles.activeLabel}>
              {activeLabel}
            </Text>
          </View>
        )}
        {followingLabels.length > 0 && (
          <Text variant="codeSmall" color="textMuted" numberOfLines={1} style={styles.followingText}>
            {followingLabels.join(' ')}
          </Text>
        )}
      </Touchable>
      {nextSignature && signatures.length > 1 && (
        <Touchable
          aria-label={[counterText, t`Next way to write it`].join(', ')}
          onPress={() => setChosenText(formatSignature(nextSignature))}
          style={styles.stepper}
        >
          <View style={styles.stepperBadge}>
            <Text variant="captionStrong" color="textMuted">
              {counterText}
            </Text>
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
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  // A long signature truncates the following parameters first, and then the preceding ones.
  precedingText: { flexShrink: 1 },
  followingText: { flex: 1, minWidth: spacing.xl },
  activeParameter: {
    maxWidth: '65%',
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
