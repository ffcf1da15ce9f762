import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Field } from '../../src/ui/Field';
import { Notice } from '../../src/ui/Notice';
import { SwitchRow } from '../../src/ui/SwitchRow';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announceSpy.mockClear());

it('announces an error notice once', async () => {
  await render(<Notice tone="error">Not saved</Notice>);
  await screen.rerender(<Notice tone="error">Not saved</Notice>);
  expect(announceSpy.mock.calls).toEqual([['Not saved']]);
});

it('does not announce a neutral notice', async () => {
  await render(<Notice>Read only</Notice>);
  expect(announceSpy).not.toHaveBeenCalled();
});

it('announces the error of a field', async () => {
  await render(<Field label="Name" error="Enter a name." />);
  expect(announceSpy).toHaveBeenCalledWith('Enter a name.');
});

it('toggles a switch when its title is pressed', async () => {
  const onChange = jest.fn();
  await render(<SwitchRow title="Lights" value={false} onChange={onChange} />);
  await fireEvent.press(screen.getByText('Lights'));
  expect(onChange).toHaveBeenCalledWith(true);
});
