import { msg } from '@lingui/core/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const STORAGE_LOCATIONS = {
  device: { icon: Smartphone, label: msg`On this device` },
  cloud: { icon: Cloud, label: msg`Cloud drive` },
  offline: { icon: CloudOff, label: msg`Offline` },
} as const;
