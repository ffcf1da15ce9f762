import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamily, Text, type ColorName } from '../../../ui';

interface LabTextProps {
  readonly message: MessageDescriptor;
  readonly variant: 'body' | 'bodySmall';
  readonly color?: ColorName;
}

export const CODE_TAG_PATTERN = /<\/?code>/g;

/** A message of a Lab, with its `<code>` parts in the code font. */
export function LabText({ message, variant, color }: LabTextProps): ReactNode {
  const { t } = useLingui();
  const parts = t(message).split(CODE_TAG_PATTERN);
  return (
    <Text variant={variant} color={color}>
      {parts.map((part, partIndex) =>
        partIndex % 2 === 0 ? (
          part
        ) : (
          <Text key={partIndex} variant={variant} style={styles.code}>
            {joinCoordinates(part)}
          </Text>
        ),
      )}
    </Text>
  );
}

/** No-break spaces keep a position on one line. */
function joinCoordinates(code: string): string {
  return code.replace(/ (?=[~^])/g, '\u00a0');
}

const styles = StyleSheet.create({ code: { fontFamily: fontFamily.monoSemibold, letterSpacing: -0.4 } });
