import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Field, SegmentedControl } from '../../../ui';
import { CLOUD_SIGN_IN_MESSAGE, useStorageStatus, type StorageLocation } from '../../storage';
import { STORAGE_LOCATIONS } from '../storageLocations';
import { useCloudConnection } from '../useCloudConnection';

interface StorageFieldProps {
  readonly value: StorageLocation;
  readonly onChange: (value: StorageLocation) => void;
}

export function StorageField({ value, onChange }: StorageFieldProps): ReactNode {
  const { t } = useLingui();
  const isCloudUnavailable = useStorageStatus().cloudStatus === 'unavailable';
  const connectCloudDrive = useCloudConnection();
  const { device, cloud } = STORAGE_LOCATIONS;
  const label = t`Where to keep it`;

  async function selectStorage(storage: StorageLocation): Promise<void> {
    if (storage === 'device' || (await connectCloudDrive())) onChange(storage);
  }

  return (
    <Field
      label={label}
      hint={
        isCloudUnavailable
          ? t(CLOUD_SIGN_IN_MESSAGE)
          : t`Packs in your cloud drive also show up on your other devices.`
      }
    >
      <SegmentedControl
        label={label}
        options={[
          { value: 'device', icon: device.icon, label: t(device.label) },
          { value: 'cloud', icon: cloud.icon, label: t(cloud.label), isDisabled: isCloudUnavailable },
        ]}
        value={value}
        onChange={selectStorage}
      />
    </Field>
  );
}
