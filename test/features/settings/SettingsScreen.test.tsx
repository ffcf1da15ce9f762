import { fireEvent, screen } from '@testing-library/react-native';
import { createSubscription, FakeBilling } from '../../../dev/standIns/FakeBilling';
import { pressButton, pressControl } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

async function openSettings(serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await pressControl('tab', 'Settings');
  return services;
}

async function createSubscribedBilling() {
  const billing = new FakeBilling();
  await billing.updateAccount({ subscription: createSubscription('monthly') });
  return billing;
}

async function submitSupportForm({ email = 'sam@example.com', message = 'My pack does not open.' } = {}) {
  await pressButton('Contact support');
  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await fireEvent.changeText(screen.getByLabelText('Message'), message);
  await pressButton('Send');
}

it('shows the disclaimer that Mojang prescribes', async () => {
  await openSettings();
  expect(
    screen.getByText(
      'NOT AN OFFICIAL MINECRAFT PRODUCT. NOT APPROVED BY OR ASSOCIATED WITH MOJANG OR MICROSOFT.',
    ),
  ).toBeOnTheScreen();
});

it('records no event after the user opts out', async () => {
  const { recorder } = await renderApp();
  await pressButton('Yes');
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await fireEvent(screen.getByLabelText('Share anonymous usage data'), 'valueChange', false);
  await pressButton('See Pro');
  await screen.findByText('$24.99');
  expect(recorder.events).toEqual([]);
});

describe('subscription', () => {
  it('restores Pro after a launch without a connection', async () => {
    const billing = await createSubscribedBilling();
    jest.spyOn(billing, 'refreshEntitlement').mockResolvedValueOnce({ kind: 'offline' });
    await openSettings({ billing });
    await screen.findByText('Free plan');
    await pressButton('Restore purchases');
    await screen.findByText('Your purchases are restored.');
    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    await openSettings();
    await pressButton('Restore purchases');
    expect(await screen.findByText('This store account has nothing to restore.')).toBeOnTheScreen();
  });

  it('shows the end date after a cancellation in the store', async () => {
    await openSettings({ billing: await createSubscribedBilling() });
    await pressButton('Change or cancel');
    expect(await screen.findByText(/^Pro ends on/)).toBeOnTheScreen();
  });
});

describe('support form', () => {
  it('sends the trimmed fields', async () => {
    const { supportClient } = await openSettings();
    await submitSupportForm({ email: ' sam@example.com ', message: 'Hello\n' });
    await screen.findByText('Message sent');
    expect(supportClient.messages).toEqual([{ email: 'sam@example.com', message: 'Hello' }]);
  });

  it.each([
    ['an invalid address', { email: 'sam' }, 'Enter an email address, like name@example.com.'],
    ['a blank message', { message: '  ' }, 'Write a message.'],
    ['a message over the length limit', { message: 'a'.repeat(4001) }, 'Use 4000 characters or fewer.'],
  ])('explains %s', async (_description, fields, expectedText) => {
    await openSettings();
    await submitSupportForm(fields);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the message after a network error', async () => {
    const { supportClient } = await openSettings();
    supportClient.network.isOffline = true;
    await submitSupportForm({ message: 'Hello' });
    await screen.findByText(/wasn’t sent/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });
});
