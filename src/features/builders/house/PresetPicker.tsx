import { useLingui } from '@lingui/react/macro';
import Box from 'lucide-react-native/icons/box';
import Castle from 'lucide-react-native/icons/castle';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { HouseParameters } from '../../../core/builders/house/houseParameters';
import {
  findMatchingPreset,
  HOUSE_PRESETS,
  type HousePresetId,
} from '../../../core/builders/house/housePresets';
import { SegmentedControl } from '../../../ui';

export function PresetPicker(): ReactNode {
  const { t } = useLingui();
  const { control, getValues, reset } = useFormContext<HouseParameters>();
  const presetId = useWatch({
    control,
    compute: (house: HouseParameters) => findMatchingPreset(house) ?? 'custom',
  });

  function applyPreset(id: HousePresetId | 'custom'): void {
    if (id !== 'custom') reset({ ...getValues(), ...HOUSE_PRESETS[id] }, { keepDefaultValues: true });
  }

  return (
    <SegmentedControl
      label={t`Start from`}
      options={[
        { value: 'house', label: t`House`, icon: House },
        { value: 'tower', label: t`Tower`, icon: Castle },
        { value: 'room', label: t`Room`, icon: Box },
      ]}
      value={presetId}
      onChange={applyPreset}
    />
  );
}
