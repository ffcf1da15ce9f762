import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { TextInput } from '../../src/ui/TextInput';

jest.useFakeTimers();

it('uses the native autoFocus only on iOS', async () => {
  await render(<TextInput label="Name" autoFocus />);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
});

it('focuses after a delay only on Android', async () => {
  const ref = createRef();
  await render(<TextInput ref={ref} label="Name" autoFocus />);
  jest.runOnlyPendingTimers();
  expect(ref.current.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
