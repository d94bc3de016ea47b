import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/domain/time/timeRange';
import { getMetricText, pressControls, renderApp } from '../support/renderApp';

it('shows the next sunrise and no efficiency at night', async () => {
  await renderApp('night');

  expect(screen.getByText('Sun is down. Sunrise in 10 h 45 min')).toBeOnTheScreen();
  expect(getMetricText('Efficiency')).toBe('unknown');
});

it('follows the clock across midnight', async () => {
  const app = await renderApp('night', { time: '2027-07-01T23:59:00+10:00' });
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

  await app.fastForward(2 * MS_PER_MINUTE);

  expect(screen.queryByText('Tomorrow')).toBeNull();
  expect(screen.getByText(/Sunrise in 7 h 29 min/)).toBeOnTheScreen();
});

it.each([
  ['pro-polar-day', /^Midnight sun/],
  ['pro-polar-night', /^Polar night/],
] as const)('names the state at Tromsø in %s', async (scenario, expectedText) => {
  await renderApp(scenario);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists sunrise, peak hours and sunset on Sun Path', async () => {
  await renderApp('free');

  await pressControls('Sun path');

  for (const text of ['7:30 am', '10:45 am – 2:15 pm', '6:02 pm']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
