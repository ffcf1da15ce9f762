import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameVersion } from '../../../../core/catalog';
import { listSignatures } from '../../../../core/language';
import { Button, spacing, Text } from '../../../../ui';
import { findCommandHelp } from '../../../commands';
import { HighlightedCode } from '../HighlightedCode';
import { CodeBlock } from './CodeBlock';

interface CommandDetailsProps {
  readonly commandName: string;
  readonly engineVersion: GameVersion;
  readonly isReadOnly: boolean;
  readonly onInsert: (body: string) => void;
  readonly onShowAll: () => void;
}

export function CommandDetails({
  commandName,
  engineVersion,
  isReadOnly,
  onInsert,
  onShowAll,
}: CommandDetailsProps): ReactNode {
  const { t } = useLingui();
  const help = findCommandHelp(commandName);
  if (!help) throw new RangeError(`commandName must name a catalog command, got ${commandName}`);
  return (
    <>
      <Text>{t(help.description)}</Text>
      <View style={styles.section}>
        <Text role="heading" variant="captionStrong" color="textMuted">
          {t`Example`}
        </Text>
        <CodeBlock>
          <HighlightedCode text={help.example} />
        </CodeBlock>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            icon={Plus}
            isDisabled={isReadOnly}
            onPress={() => onInsert(help.example)}
            style={styles.action}
          >
            {t`Insert example`}
          </Button>
          <Button onPress={onShowAll} style={styles.action}>
            {t`All commands`}
          </Button>
        </View>
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="captionStrong" color="textMuted">
          {t`Ways to write it`}
        </Text>
        <CodeBlock>
          {listSignatures(commandName, engineVersion).map(({ parameterLabels }, index) => (
            <Text key={index} variant="codeSmall">
              <Text variant="codeSmall" color="command">
                {commandName}
              </Text>{' '}
              {parameterLabels.map(preventWrapping).join(' ')}
            </Text>
          ))}
        </CodeBlock>
        <Text variant="caption" color="textMuted">
          {t`You can leave out the parts in square brackets.`}
        </Text>
      </View>
    </>
  );
}

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
