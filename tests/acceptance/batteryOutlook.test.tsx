import { screen } from '@testing-library/react-native';
import { getMetricValue, pressControls, renderApp } from '../support/renderApp';

it('leads with the time at which the battery reaches the warning level', async () => {
  await renderApp('pro-shortfall');

  await pressControls(/If overcast/);

  expect(screen.getByRole('heading', { name: 'Down to 20% on Monday at 1 am' })).toBeOnTheScreen();
});

it('offers each way that the rig has to cover a shortfall', async () => {
  await renderApp('pro-shortfall');

  await pressControls(/If overcast/);

  for (const title of [
    'Aim your panels each day',
    'Run the generator 1 h a day',
    'Drive 30 min a day',
    'Switch off Satellite internet',
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

it('offers no charger that the rig lacks, and no aiming in polar night', async () => {
  await renderApp('pro-polar-night');

  await pressControls(/If overcast/);

  expect(screen.getByText('Switch off Fridge')).toBeOnTheScreen();
  expect(screen.queryByText(/generator|^Drive|^Aim/)).toBeNull();
});

it('marks days without a forecast, and puts the overcast result beside "Enough sun"', async () => {
  await renderApp('pro-offline');

  await pressControls(/Enough sun for the week/);

  expect(screen.getByText('If overcast: down to 20% on Saturday at 11:15 pm')).toBeOnTheScreen();
  expect(screen.getByText(/^Shaded days have no forecast/)).toBeOnTheScreen();
});

it('counts a running generator until its end time', async () => {
  await renderApp('pro-shortfall');
  const initialSoc = getMetricValue('Sunrise');

  await pressControls('Battery', 'Generator running', 'Today');

  // 20 A for 2 h is 20% of 200 Ah.
  expect(getMetricValue('Sunrise')).toBe(initialSoc + 20);
});
