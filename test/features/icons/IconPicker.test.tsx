import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

async function showToolsInWizard() {
  await pressButton('New pack');
  await pressControl('radio', 'Tools');
}

it('offers no icon of an icon pack that is not owned', async () => {
  await renderApp();
  await showToolsInWizard();
  await screen.findByRole('button', { name: 'Buy for $0.99' });
  expect(screen.queryByRole('radio', { name: 'Hammer' })).toBeNull();
});

it('keeps the icons locked after a cancelled purchase', async () => {
  const { billing } = await renderApp();
  billing.purchaseOutcome = 'cancelled';
  await showToolsInWizard();
  await pressButton('Buy for $0.99');
  await screen.findByText(/You didn’t pay anything/);
  expect(screen.queryByRole('radio', { name: 'Hammer' })).toBeNull();
});

it('unlocks the icons when a parent approves a pending purchase', async () => {
  const { billing } = await renderApp();
  billing.purchaseOutcome = 'pending';
  await showToolsInWizard();
  await pressButton('Buy for $0.99');
  await screen.findByText(/a parent approves/);
  await act(() => billing.approvePendingPurchase());
  expect(await screen.findByRole('radio', { name: 'Hammer' })).toBeOnTheScreen();
});

it('says so when the store does not sell an icon pack', async () => {
  const { billing } = await renderApp();
  billing.loadOffers = async () => [];
  await showToolsInWizard();
  expect(await screen.findByText('These icons aren’t on sale here.')).toBeOnTheScreen();
});
