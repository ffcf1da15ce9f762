import { useLingui } from '@lingui/react/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Palette from 'lucide-react-native/icons/palette';
import Puzzle from 'lucide-react-native/icons/puzzle';
import TextSearch from 'lucide-react-native/icons/text-search';
import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PackSymbol } from '../../../../core/language';
import { Button, createStyles, IconButton, useHasLargeText } from '../../../../ui';
import type { IconButtonProps } from '../../../../ui/IconButton';
import { FormattingKeyRow } from '../keys/FormattingKeyRow';
import { KeyRow } from '../keys/KeyRow';
import type { PageConnection } from '../page/PageConnection';
import { useEditorStatus } from '../page/useEditorStatus';
import type { PaneTools } from '../usePaneTools';
import { SignatureBar } from './SignatureBar';

interface DockProps {
  readonly connection: PageConnection;
  readonly tools: PaneTools;
  readonly paneHeight: number;
  readonly isCompact: boolean;
  readonly isFunction: boolean;
  readonly isReadOnly: boolean;
  readonly onShowSymbol?: (symbol: PackSymbol) => void;
}

// A short pane, such as half a phone with the keyboard open, gives up its bars before its text.
const MIN_HEIGHT_FOR_SIGNATURE_BAR = 220;
const MIN_HEIGHT_FOR_KEYS = 104;

/** The bars between the text and the keyboard. */
export function Dock({
  connection,
  tools,
  paneHeight,
  isCompact,
  isFunction,
  isReadOnly,
  onShowSymbol,
}: DockProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const status = useEditorStatus(connection);
  const [isFormattingOpen, setIsFormattingOpen] = useState(false);
  const openFormatting = useCallback(() => setIsFormattingOpen(true), []);
  if (!status || (isCompact && !status.isFocused)) return null;

  const { signatureHelp, symbol, isInMessage, canUndo, canRedo } = status;
  const isEditing = status.isFocused && !isReadOnly;
  const hasSignatureBar = (isFunction || isEditing) && paneHeight >= MIN_HEIGHT_FOR_SIGNATURE_BAR;
  const hasKeys = isEditing && paneHeight >= MIN_HEIGHT_FOR_KEYS;

  function insertFormattingCode(text: string): void {
    connection.sendCommand({ kind: 'typeText', text });
    setIsFormattingOpen(false);
  }

  return (
    <View>
      {hasSignatureBar && (
        <View style={styles.bar}>
          {signatureHelp && <SignatureBar help={signatureHelp} onPress={tools.openHelp} />}
          {!signatureHelp && isFunction && (
            <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
              <SheetButton icon={Puzzle} label={t`Snippets`} onPress={tools.openSnippets} />
              <SheetButton icon={BookOpen} label={t`Commands`} onPress={tools.openHelp} />
            </ScrollView>
          )}
          {symbol && onShowSymbol && !status.completion && (
            <IconButton icon={TextSearch} label={t`Find uses`} onPress={() => onShowSymbol(symbol)} />
          )}
          {isEditing && isInMessage && (
            <IconButton
              icon={Palette}
              label={t`Text colours`}
              isChecked={isFormattingOpen}
              onPress={() => setIsFormattingOpen(!isFormattingOpen)}
            />
          )}
          {isEditing && (
            <IconButton
              icon={KeyboardOff}
              label={t`Hide keyboard`}
              onPress={() => connection.sendCommand({ kind: 'blur' })}
            />
          )}
        </View>
      )}
      {hasKeys && isFormattingOpen && (
        <FormattingKeyRow onSelect={insertFormattingCode} onClose={() => setIsFormattingOpen(false)} />
      )}
      {hasKeys && !isFormattingOpen && (
        <KeyRow
          connection={connection}
          canUndo={canUndo}
          canRedo={canRedo}
          onOpenFormatting={openFormatting}
        />
      )}
    </View>
  );
}

/** Two labels in large text do not fit on the bar. */
function SheetButton({ label, ...props }: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactNode {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <IconButton {...props} variant="link" label={label} />;
  return (
    <Button {...props} variant="link">
      {label}
    </Button>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
