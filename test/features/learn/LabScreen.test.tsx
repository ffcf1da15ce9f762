import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MemoryFileStorage } from '../../../dev/standIns/MemoryFileStorage';
import { MemorySharing } from '../../../dev/standIns/MemorySharing';
import { pressButton, pressControl } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { setKeyboardHeight } from '../../support/setKeyboardHeight';

const KEYBOARD_HEIGHT = 336;

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
beforeEach(() => setKeyboardHeight(0));

it('opens the next step after a fixed answer passes', async () => {
  await renderApp();
  await pressButton(/^Your first function/);
  await pressButton('Fix for me');
  await screen.findByRole('button', { name: 'Undo' });
  await pressButton('Check');
  await pressButton('Next');
  expect(await screen.findByText('Pack a snack')).toBeOnTheScreen();
});

it('hides the 3D view while the keyboard is open', async () => {
  setKeyboardHeight(KEYBOARD_HEIGHT);
  await renderApp();
  await pressButton(/^Your first function/);
  await screen.findByRole('button', { name: 'Check' });
  expect(screen.queryByRole('radio', { name: 'Goal' })).toBeNull();
});

it('shows a hint while the keyboard is open', async () => {
  setKeyboardHeight(KEYBOARD_HEIGHT);
  await renderApp();
  await pressButton(/^Your first function/);
  await pressButton('Hint');
  expect(await screen.findByText(/then your greeting/)).toBeOnTheScreen();
});

it('opens a Lab on retry after its pack could not be created', async () => {
  const fileStorage = new MemoryFileStorage();
  await renderApp({ fileStorage });
  await screen.findByRole('tab', { name: 'Learn' });
  fileStorage.faults.isDiskFull = true;
  await pressButton(/^Your first function/);
  await screen.findByText('Couldn’t open this pack');
  fileStorage.faults.isDiskFull = false;
  await pressButton('Try again');
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('hands the progress summary to the share sheet', async () => {
  const sharing = new MemorySharing();
  await renderApp({ sharing });
  await pressControl('tab', 'Learn');
  await pressButton('Share progress');
  await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ada');
  await pressButton('Share');
  expect(sharing.sharedTexts).toEqual([expect.stringContaining('Ada\n\nLabs · 0 of 10')]);
});
