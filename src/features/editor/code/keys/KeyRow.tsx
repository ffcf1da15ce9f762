import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Palette from 'lucide-react-native/icons/palette';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EditorAction } from '../../../../editor-page/protocol';
import { fontFamily, Icon, Text } from '../../../../ui';
import type { PageConnection } from '../page/PageConnection';
import { Key } from './Key';
import { KeyStrip } from './KeyStrip';

interface KeyRowProps {
  readonly connection: PageConnection;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly onOpenFormatting: () => void;
}

/** The characters that commands need and phone keyboards hide, most frequent first. */
const CHARACTERS = [...'@~^[]=,-{}":!_./#1234567890'];

/** Like the keyboard below them, the keys keep their size. */
const MAX_CHARACTER_SCALE = 1.5;

export const KeyRow = memo(function KeyRow({
  connection,
  canUndo,
  canRedo,
  onOpenFormatting,
}: KeyRowProps): ReactNode {
  const { t } = useLingui();

  function renderActionKey(
    action: EditorAction,
    icon: LucideIcon,
    label: string,
    isEnabled = true,
  ): ReactNode {
    return (
      <Key label={label} isDisabled={!isEnabled} onPress={() => connection.runAction(action)}>
        <Icon icon={icon} />
      </Key>
    );
  }

  return (
    <KeyStrip
      label={t`Extra keys`}
      leadingKey={renderActionKey('acceptCompletion', ArrowRightToLine, t`Tab key`)}
      trailingKey={renderActionKey('undo', Undo2, t`Undo`, canUndo)}
    >
      {CHARACTERS.map((text) => (
        <Key key={text} label={text} onPress={() => connection.sendCommand({ kind: 'typeText', text })}>
          <Text maxFontSizeMultiplier={MAX_CHARACTER_SCALE} style={styles.character}>
            {text}
          </Text>
        </Key>
      ))}
      {renderActionKey('moveLeft', ArrowLeft, t`Move left`)}
      {renderActionKey('moveRight', ArrowRight, t`Move right`)}
      {renderActionKey('moveUp', ArrowUp, t`Move up`)}
      {renderActionKey('moveDown', ArrowDown, t`Move down`)}
      <Key label={t`Text colours`} onPress={onOpenFormatting}>
        <Icon icon={Palette} />
      </Key>
      {renderActionKey('redo', Redo2, t`Redo`, canRedo)}
      <Key label={t`Hide keyboard`} onPress={() => connection.sendCommand({ kind: 'blur' })}>
        <Icon icon={KeyboardOff} />
      </Key>
    </KeyStrip>
  );
});

const styles = StyleSheet.create({ character: { fontFamily: fontFamily.monoSemibold } });
