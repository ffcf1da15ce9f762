import { Dimensions } from 'react-native';

/**
 * Stands in for the phone's text size: the CSS variable `--fontScale`, which the screenshot suite sets,
 * becomes the window's `fontScale`. Call it before the first render, so that its listener runs first.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', () => {
    const fontScale = Number(document.documentElement.style.getPropertyValue('--fontScale') || 1);
    Object.assign(Dimensions.get('window'), { fontScale });
  });
}
