import { screen } from '@testing-library/react-native';
import { fillFields, getMetricText, pressControls, renderApp } from '../support/renderApp';

it('reads 1,200 W as 1200, and keeps the panel over a restart', async () => {
  const app = await renderApp('pro-empty');
  await pressControls(/Add a panel/);
  await fillFields({ Name: 'Array', 'Rated power': '1,200' });
  await pressControls('Save panel');

  await app.restartApp();
  await pressControls('Gear');

  expect(screen.getByText('1200 W · portable')).toBeOnTheScreen();
});

it('shows a limit at its field and keeps the text', async () => {
  await renderApp('pro-empty');
  await pressControls(/Add a panel/);

  await fillFields({ Name: 'Blanket', 'Rated power': '2400' });
  await pressControls('Save panel');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 2,000.');
  expect(screen.getByLabelText('Rated power')).toHaveDisplayValue('2400');
});

it('fills the load form from an editable preset', async () => {
  await renderApp('pro-empty');

  await pressControls('Gear', /Add camp gear/, 'CPAP');
  await fillFields({ 'Running time a day': '7,5' });
  await pressControls('Save camp gear');

  expect(screen.getByText('30 W for 7.5 h · 225 Wh a day')).toBeOnTheScreen();
});

it('creates "My rig" with the first battery, chosen from the model list', async () => {
  await renderApp('pro-empty');

  await pressControls('Gear', /Add a battery/, /Find your battery/);
  await fillFields({ Search: 'itech' });
  await pressControls(/iTECH120X/, 'Save battery');

  expect(screen.getByText('135 Ah · 12 V iTechworld iTECH120X PRO')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'My rig' })).toBeChecked();
});

it('does not count a scheduled load outside its hours', async () => {
  await renderApp('pro-basic');

  await pressControls('Gear', /45 W for 12 h/, 'Runs at a set time', 'Save camp gear', 'Today');

  expect(getMetricText('Recharge')).toBe('+2.7 %/h');
});

it('asks before it discards an edited form', async () => {
  await renderApp('pro-empty');
  await pressControls(/Add a panel/);
  await fillFields({ Name: 'Blanket' });

  await pressControls('Back', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blanket');
});

it('deletes an item after a confirmation', async () => {
  await renderApp('pro-basic');

  await pressControls('Gear', /45 W for 12 h/, 'Delete Fridge', 'Delete');

  expect(screen.getByText('2 items · in use')).toBeOnTheScreen();
});

it('blocks deleting the active rig’s last battery with a toast', async () => {
  await renderApp('pro-basic');

  await pressControls('Gear', /200 Ah/, 'Delete House battery');

  expect(await screen.findByText(/only battery in your active rig/)).toBeOnTheScreen();
});
