export { IconImage } from './art/IconImage';
export { DEFAULT_ICON_CHOICE, type IconChoice } from './iconChoice';
export { IconPicker } from './picker/IconPicker';
export { renderPackIcon } from './renderPackIcon';
export { IconStoreScreen } from './store/IconStoreScreen';
export { useChangeProjectIcon } from './useChangeProjectIcon';
