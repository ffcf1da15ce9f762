import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createPackContents } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../import/launchWithFile';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitFunctionName(name) {
  await pressButton('New function');
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create');
}

function setKeyboardHeight(height) {
  (useKeyboardState as jest.Mock).mockImplementation((select) => select({ isVisible: height > 0, height }));
}

beforeEach(() => setKeyboardHeight(0));

it('counts the problems of a file that is not open', async () => {
  await launchWithFile(createPackContents({ 'functions/broken.mcfunction': 'tp @x' }));
  expect(await screen.findByRole('button', { name: '1 problem' })).toBeOnTheScreen();
});

it('opens a new function in a tab', async () => {
  await launchWithFile(createPackContents());
  await submitFunctionName('arena/start');
  expect(await screen.findByRole('radio', { name: 'start' })).toBeChecked();
});

it('refuses a function name that is taken', async () => {
  await launchWithFile(createPackContents());
  await submitFunctionName('main');
  expect(await screen.findByText(/“main” already exists/)).toBeOnTheScreen();
});

it('offers Quick open after the last tab closes', async () => {
  await launchWithFile(createPackContents());
  await pressButton('Close main');
  expect(screen.getByRole('button', { name: 'Quick open' })).toBeOnTheScreen();
});

it('hides the header and the tabs when the keyboard leaves little room', async () => {
  setKeyboardHeight(Dimensions.get('window').height - 180);
  await launchWithFile(createPackContents(), createTestServices({ PageView: () => <View testID="page" /> }));
  await screen.findByTestId('page');
  expect(screen.queryAllByRole('button', { name: /^(More|Close main)$/ })).toEqual([]);
});
