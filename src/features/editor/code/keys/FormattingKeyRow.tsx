import { useLingui } from '@lingui/react/macro';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import RemoveFormatting from 'lucide-react-native/icons/remove-formatting';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FORMATTING_PREFIX, STYLE_CODES, TEXT_COLORS } from '../../../../core/text';
import { createStyles, Icon, radius, size } from '../../../../ui';
import { Key } from './Key';
import { KeyStrip } from './KeyStrip';
import { TEXT_COLOR_NAMES } from './textColorNames';

interface FormattingKeyRowProps {
  /** Receives a whole code, such as `§a`. */
  readonly onSelect: (formattingCode: string) => void;
  readonly onClose: () => void;
}

/** The colours that read well in chat. */
const BRIGHT_COLOR_CODES = '69abcdef';

const SORTED_COLORS = [
  ...TEXT_COLORS.filter(({ code }) => BRIGHT_COLOR_CODES.includes(code)),
  ...TEXT_COLORS.filter(({ code }) => !BRIGHT_COLOR_CODES.includes(code)),
];

/** The § picker. It replaces the key row, so the keyboard stays open. */
export function FormattingKeyRow({ onSelect, onClose }: FormattingKeyRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();

  function renderCodeKey(code: string, label: string, content: ReactNode): ReactNode {
    return (
      <Key key={code} label={label} onPress={() => onSelect(FORMATTING_PREFIX + code)}>
        {content}
      </Key>
    );
  }

  return (
    <KeyStrip
      label={t`Text colours`}
      leadingKey={
        <Key label={t`Close`} onPress={onClose}>
          <Icon icon={X} />
        </Key>
      }
      trailingKey={renderCodeKey(STYLE_CODES.reset, t`Plain text`, <Icon icon={RemoveFormatting} />)}
    >
      {renderCodeKey(STYLE_CODES.bold, t`Bold`, <Icon icon={Bold} />)}
      {SORTED_COLORS.map(({ code, id, hex }) =>
        renderCodeKey(
          code,
          t(TEXT_COLOR_NAMES[id]),
          <View style={[styles.swatch, { backgroundColor: hex }]} />,
        ),
      )}
      {renderCodeKey(STYLE_CODES.italic, t`Italic`, <Icon icon={Italic} />)}
      {renderCodeKey(STYLE_CODES.obfuscated, t`Scrambled`, <Icon icon={Shuffle} />)}
    </KeyStrip>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatch: {
    width: size.iconLarge,
    height: size.iconLarge,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
}));
