import { Dimensions } from 'react-native';

/** The presets' window is as wide as a tablet. On a phone, the editor opens without its 3D preview. */
export function setPhoneWidth() {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
}
