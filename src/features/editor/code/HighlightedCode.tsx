import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../../../core/catalog/gameVersion';
import { getLineTokens } from '../../../core/language';
import { TOKEN_STYLES } from '../../../editor-page/protocol';
import { fontFamily, Text } from '../../../ui';

interface HighlightedCodeProps {
  /** One or more lines of commands. */
  readonly text: string;
  readonly engineVersion?: GameVersion;
  readonly numberOfLines?: number;
}

/** Read-only code in the editor's colours. */
export function HighlightedCode({
  text,
  engineVersion = DEFAULT_ENGINE_VERSION,
  numberOfLines,
}: HighlightedCodeProps): ReactNode {
  return (
    <Text variant="codeSmall" numberOfLines={numberOfLines}>
      {text.split('\n').map((lineText, lineIndex) => (
        <Fragment key={lineIndex}>
          {lineIndex > 0 && '\n'}
          {renderLine(lineText, engineVersion)}
        </Fragment>
      ))}
    </Text>
  );
}

function renderLine(lineText: string, engineVersion: GameVersion): ReactNode[] {
  const nodes: ReactNode[] = [];
  let offset = 0;
  for (const { kind, from, to } of getLineTokens(lineText, engineVersion)) {
    const { color, isBold } = TOKEN_STYLES[kind];
    nodes.push(
      lineText.slice(offset, from),
      <Text key={from} variant="codeSmall" color={color} style={isBold && styles.bold}>
        {lineText.slice(from, to)}
      </Text>,
    );
    offset = to;
  }
  return [...nodes, lineText.slice(offset)];
}

const styles = StyleSheet.create({ bold: { fontFamily: fontFamily.monoSemibold } });
