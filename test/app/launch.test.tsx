import { fireEvent, screen } from '@testing-library/react-native';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { pressControl } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

it('launches into the tabs', async () => {
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

it('launches on retry after the stored data could not be read', async () => {
  const fileStorage = new MemoryFileStorage();
  fileStorage.faults.isReadFailing = true;
  await renderApp({ fileStorage });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fileStorage.faults.isReadFailing = false;
  await fireEvent.press(retryButton);
  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

it('applies the chosen theme to the views that the system draws', async () => {
  const appearance = { setColorScheme: jest.fn() };
  await renderApp({ appearance });
  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Dark');
  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
