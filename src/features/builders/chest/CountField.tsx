import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField, Slider } from '../../../ui';
import { FieldRow } from '../form/FieldRow';

interface CountFieldProps {
  readonly count: number;
  readonly maximum: number;
  /** Receives positive integers, including those above `maximum`. */
  readonly onChange: (count: number) => void;
}

export function CountField({ count, maximum, onChange }: CountFieldProps): ReactNode {
  const { t } = useLingui();
  // An invalid value stays out of the form: once another slot is selected, no field could show its error.
  const [invalidValue, setInvalidValue] = useState<number>();
  const minimum = 1;

  function changeCount(value: number): void {
    const isValid = value >= minimum;
    setInvalidValue(isValid ? undefined : value);
    if (isValid) onChange(value);
  }

  const controlProps = { label: t`Count`, minimum, maximum, onChange: changeCount };
  return (
    <FieldRow>
      <NumberField
        {...controlProps}
        value={invalidValue ?? count}
        error={invalidValue === undefined ? undefined : t`Use a whole number from ${minimum} to ${maximum}.`}
      />
      <View style={styles.slider}>{maximum > minimum && <Slider {...controlProps} value={count} />}</View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({ slider: { flexGrow: 1, justifyContent: 'flex-end' } });
