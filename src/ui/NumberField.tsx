import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { clampValue } from '../core/math/clampValue';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export interface NumberFieldProps extends Omit<FieldProps, 'children'> {
  readonly value: number;
  /** Receives typed values unclamped, and NaN for text that is not an integer, so the form can explain. */
  readonly onChange: (value: number) => void;
  readonly minimum: number;
  readonly maximum: number;
  readonly step?: number;
}

// The number pads of iOS have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** An integer that can be typed or stepped. */
export function NumberField({
  value,
  onChange,
  minimum,
  maximum,
  step = 1,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { t } = useLingui();
  const { label, error } = fieldProps;
  const [typedText, setTypedText] = useState('');

  function stepValue(difference: number): void {
    onChange(Number.isNaN(value) ? minimum : clampValue(value + difference, minimum, maximum));
  }

  return (
    <Field {...fieldProps}>
      <TextInput
        label={label}
        value={Object.is(parseInteger(typedText), value) ? typedText : String(value)}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseInteger(text));
        }}
        isInvalid={error !== undefined}
        keyboardType={minimum < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
        returnKeyType="done"
        selectTextOnFocus
        textAlign="center"
        leading={
          <IconButton
            icon={Minus}
            label={t`Decrease ${label}`}
            isDisabled={value <= minimum}
            onPress={() => stepValue(-step)}
          />
        }
        trailing={
          <IconButton
            icon={Plus}
            label={t`Increase ${label}`}
            isDisabled={value >= maximum}
            onPress={() => stepValue(step)}
          />
        }
      />
    </Field>
  );
}

/** NFKC turns the full-width digits of Chinese and Japanese keyboards into ASCII. */
function parseInteger(text: string): number {
  const normalizedText = text.normalize('NFKC').trim();
  return /^-?\d+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
