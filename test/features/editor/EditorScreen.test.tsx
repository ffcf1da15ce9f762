import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { ChangeChannel, getTextChanges } from '../../../src/editor-page/protocol';
import { createPackContents } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../../support/launchWithFile';
import { pressButton } from '../../support/pressButton';
import { readSavedFunction } from '../../support/readSavedFunction';
import { setKeyboardHeight } from '../../support/setKeyboardHeight';

async function submitFunctionName(name) {
  await pressButton('New function');
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create');
}

function PageView({ onMessage }) {
  return <View testID="page" onMessage={onMessage} />;
}

async function sendPageEvent(event) {
  const { onMessage } = (await screen.findByTestId('page')).props;
  await act(() => onMessage(JSON.stringify(event)));
}

beforeEach(() => setKeyboardHeight(0));

it('saves what is typed in the page', async () => {
  const services = await launchWithFile(createPackContents(), createTestServices({ PageView }));
  const message = new ChangeChannel('page').createMessage(getTextChanges('say hi\n', 'say hi!\n'));
  await sendPageEvent({ kind: 'ready' });
  await sendPageEvent({ kind: 'documentChanged', documentId: 1, message });
  await sendPageEvent({ kind: 'shortcutPressed', shortcutId: 'save' });
  await waitFor(() => expect(readSavedFunction(services, 'main')).toBe('say hi!\n'));
});

it('previews the open function', async () => {
  await launchWithFile(createPackContents());
  await pressButton('Preview');
  expect(await screen.findByText('[Player] hi')).toBeOnTheScreen();
});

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
  await launchWithFile(createPackContents(), createTestServices({ PageView }));
  await screen.findByTestId('page');
  expect(screen.queryAllByRole('button', { name: /^(More|Close main)$/ })).toEqual([]);
});
