import {
  CHARACTER_LOOKS,
  getBackdrop,
  getCharacterLook,
  type Backdrop,
  type CharacterLook,
} from '../../../core/art';
import { usePreference } from '../../../store';

export interface Appearance {
  readonly backdrop: Backdrop;
  readonly look: CharacterLook;
}

export function useAppearance(): Appearance {
  const [backdropId] = usePreference('backdropId');
  const [lookIndex] = usePreference('characterLook');
  return {
    backdrop: getBackdrop(backdropId),
    look: CHARACTER_LOOKS[lookIndex] ?? getCharacterLook('explorer'),
  };
}
