import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name) {
  return pressControl('button', name);
}

/** Waits until the control is on screen and enabled. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
