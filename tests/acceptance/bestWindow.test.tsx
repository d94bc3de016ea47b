import { screen } from '@testing-library/react-native';
import { createFakeWeatherSource } from '@dev/fakes/weather.fake';
import { getMetricText, pressControls, renderApp } from '../support/renderApp';

it('shows the 3 h window with the most energy when Optimal is chosen', async () => {
  await renderApp('pro-basic');
  await pressControls(/Best 3 h/, 'Increase Panels out for', 'Decrease Panels out for', 'Custom');

  await pressControls('Optimal');

  expect(getMetricText('Panels out for')).toBe('3 hours');
  expect(screen.getByRole('heading', { name: '11:00 am – 2:00 pm' })).toBeOnTheScreen();
  expect(screen.getByText('253 Wh expected · face 5° N, tilt 50°')).toBeOnTheScreen();
});

it('shows the earliest of the windows that tie', async () => {
  // The sun gives energy only from 11:15 to 12:30, so every window that holds that period ties.
  await renderApp('pro-polar-night', { time: '2028-01-19T08:00:00+01:00' });

  await pressControls(/Best 3 h/);

  expect(screen.getByRole('heading', { name: '9:30 am – 12:30 pm' })).toBeOnTheScreen();
});

it('moves the window when a refresh brings morning cloud', async () => {
  const weatherSource = createFakeWeatherSource();
  const { getSlices } = weatherSource;
  await renderApp('pro-basic', { services: { weatherSource } });
  const clearingMs = Date.parse('2027-07-01T13:00:00+10:00');
  weatherSource.getSlices = async (...request) =>
    (await getSlices(...request)).map((slice) => ({
      ...slice,
      cloudPct: slice.timeMs < clearingMs ? 100 : 0,
    }));

  await pressControls(/^Refresh/);

  expect(screen.getByText('1:00 pm – 4:00 pm')).toBeOnTheScreen();
});

it('remembers a custom window over a restart', async () => {
  const app = await renderApp('pro-basic');
  await pressControls(/Best 3 h/, 'Custom', 'Increase End');

  await app.restartApp();

  expect(screen.getByText('10:00 am – 2:30 pm')).toBeOnTheScreen();
});

it('refuses a custom end that is not after the start', async () => {
  await renderApp('pro-basic');

  await pressControls(/Best 3 h/, 'Custom', ...Array(8).fill('Decrease End'));

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start.');
});

it('offers the best remaining window once the optimum has ended', async () => {
  await renderApp('pro-basic', { time: '2027-07-01T14:10:00+10:00' });

  await pressControls(/Best 3 h left/);

  expect(screen.getByText('Next best: 2:15 pm – 5:15 pm')).toBeOnTheScreen();
});

it('leads with tomorrow’s window when today’s last sun yields nothing', async () => {
  await renderApp('pro-basic', { time: '2027-07-01T17:35:00+10:00' });

  await pressControls(/Best 3 h/);

  expect(screen.getByText(/^Tomorrow · \d+ Wh expected/)).toBeOnTheScreen();
});

it('gives Compass the same aim as the window', async () => {
  await renderApp('pro-basic');

  await pressControls('Compass', 'Best window');

  expect(screen.getByText(/Face your panels to 5° N/)).toBeOnTheScreen();
  expect(getMetricText('Tilt')).toBe('50°');
});
