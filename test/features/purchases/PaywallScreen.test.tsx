import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeBilling } from '../../../dev/standIns/FakeBilling';
import { renderApp } from '../../support/renderApp';
import { launchDevice } from '../storage/testDevice';

/** `fireEvent` would await the handler, and a gated one settles only when the Paywall closes. */
async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the app at the free limit, and presses New pack. */
async function openPaywall(billingOverrides = {}) {
  const device = await launchDevice();
  device.store.setValue('usageConsent', 'granted');
  for (const name of ['Castle', 'Tower', 'Bridge']) await device.createProject({ name });
  const billing = Object.assign(new FakeBilling(), billingOverrides);
  const services = await renderApp({ fileStorage: device.disk, billing });
  await pressButton('New pack');
  return services;
}

it('records that it was shown', async () => {
  const { recorder } = await openPaywall();
  await screen.findByText('$24.99');
  expect(recorder.events).toEqual([{ name: 'paywall_shown' }]);
});

it('disables Subscribe while prices load', async () => {
  await openPaywall({ loadOffers: () => new Promise(() => {}) });
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('loads the prices on a retry after a network error', async () => {
  const { billing } = await openPaywall({ network: { isOffline: true } });
  await screen.findByText('Can’t reach the store');
  billing.network.isOffline = false;
  await pressButton('Try again');
  expect(await screen.findByText('$24.99')).toBeOnTheScreen();
});

it('says so when the store sells neither plan', async () => {
  await openPaywall({ loadOffers: async () => [] });
  expect(await screen.findByText('Pro isn’t on sale here')).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const { billing } = await openPaywall();
  const purchaseSpy = jest.spyOn(billing, 'purchaseProduct');
  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe');
  await screen.findByText('You have Pro');
  expect(purchaseSpy.mock.calls).toEqual([['pro.monthly']]);
});

it.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Cancelled. You didn’t pay anything.'],
  ['refused', 'The store didn’t accept that. Check your store account.'],
  ['offline', 'Can’t reach the store. Trying again never makes you pay twice.'],
])('explains a purchase that is %s', async (kind, expectedText) => {
  await openPaywall({ purchaseProduct: async () => ({ kind }) });
  await pressButton('Start free trial');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('completes a refused purchase on a retry', async () => {
  const { billing } = await openPaywall({ purchaseOutcome: 'refused' });
  await pressButton('Start free trial');
  await screen.findByText(/didn’t accept/);
  billing.purchaseOutcome = 'verified';
  await pressButton('Try again');
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

it('shows success when a parent approves', async () => {
  const { billing } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressButton('Start free trial');
  await screen.findByText('Waiting for approval');
  await act(() => billing.approvePendingPurchase());
  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('says so when a restore finds icon packs but no subscription', async () => {
  const { billing } = await openPaywall();
  await act(() => billing.updateAccount({ ownedIconPacks: ['space'] }));
  await pressButton('Restore purchases');
  expect(await screen.findByText(/doesn’t have Pro/)).toBeOnTheScreen();
});

it('links to the terms of use', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { legalUrls } = await openPaywall();
  await screen.findByText('$24.99');
  await userEvent.press(screen.getByRole('link', { name: 'Terms of use' }));
  expect(openUrlSpy).toHaveBeenCalledWith(legalUrls.terms);
});
