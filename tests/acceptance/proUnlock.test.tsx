import { act, screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../support/renderApp';

const UNLOCKED_TEXT = 'What are you camping with?';
const BUY_BUTTON = 'Unlock Pro for $19.99';

it.each(['Battery', 'Trips', 'Gear'])('opens the unlock sheet over the %s tab', async (tab) => {
  await renderApp('free');

  await pressControls(tab);

  expect(screen.getByText(BUY_BUTTON)).toBeOnTheScreen();
});

it('unlocks with a purchase, and stays unlocked after an offline restart', async () => {
  const app = await renderApp('free');
  await pressControls('Gear', BUY_BUTTON);

  app.storeBilling.isSynced = false;
  await app.restartApp();
  await pressControls('Gear');

  expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['fail', /didn’t go through/],
  ['pending', /waiting for approval/],
  ['productNotFound', /isn’t on sale/],
] as const)('stays free with a message in store mode %s', async (mode, expectedMessage) => {
  const app = await renderApp('free');
  app.storeBilling.mode = mode;

  await pressControls('Gear', BUY_BUTTON);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.queryByText(UNLOCKED_TEXT)).toBeNull();
});

it('unlocks when a pending purchase is approved', async () => {
  const app = await renderApp('free');
  app.storeBilling.mode = 'pending';
  await pressControls('Gear', BUY_BUTTON);

  await act(async () => app.storeBilling.approvePurchase());

  expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
});

it('restores a purchase from Settings', async () => {
  const app = await renderApp('free');
  app.storeBilling.account.ownsPro = true;

  await pressControls('Settings', 'Restore purchase');

  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderApp('free');

  await pressControls('Settings', 'Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(/No purchase was found/);
});

it('offers no purchase on a phone without a store module', async () => {
  await renderApp('no-store');

  await pressControls('Gear');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t on sale/);
  expect(screen.queryByText(/^Unlock Pro/)).toBeNull();
});
