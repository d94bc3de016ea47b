import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime, getMetricValue, pressControls, renderApp } from '../support/renderApp';

function getDialRotationDeg() {
  return parseFloat(getAnimatedStyle(screen.getByTestId('compass-dial')).transform[0].rotate);
}

it('matches a reference solar calculator at noon under 40% cloud', async () => {
  await renderApp('noon');

  await pressControls('Compass');

  // NREL’s Solar Position Algorithm (pvlib 0.16.1) for −25.90, 139.35 at 2027-07-01T02:00Z.
  expect(getMetricValue('Azimuth')).toBeCloseTo(13.9, 0);
  expect(getMetricValue('Altitude')).toBeCloseTo(39.72, 0);
});

it('shows the bands for now, +3 h and +6 h', async () => {
  await renderApp('noon');

  await pressControls('Compass');

  for (const label of ['Now band: 14° NNE', '+3 h band: 324° NW', '+6 h band: 296° WNW']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows the true heading of a tilted phone', async () => {
  const app = await renderApp('free');
  app.motionSource.pose = { headingDeg: 200, pitchDeg: 30 };

  await pressControls('Compass');
  await advanceTime(500);

  expect(screen.getByTestId('compass-heading')).toHaveTextContent('200°');
  expect(screen.getByText('Turn left 163°')).toBeOnTheScreen();
});

it('keeps the dial near 8° while headings alternate between 359° and 17°', async () => {
  const app = await renderApp('free');
  await pressControls('Compass');

  const rotationsDeg = [];
  for (let index = 0; index < 60; index += 1) {
    app.motionSource.pose = { headingDeg: index % 2 === 0 ? 359 : 17, pitchDeg: 0 };
    await advanceTime(33);
    rotationsDeg.push(getDialRotationDeg());
  }

  const settledErrorsDeg = rotationsDeg.slice(30).map((rotationDeg) => Math.abs(rotationDeg + 8));
  expect(Math.max(...settledErrorsDeg)).toBeLessThan(1.5);
});

it('stops the sensors when the screen loses focus', async () => {
  const app = await renderApp('free');
  await pressControls('Compass');
  expect(app.motionSource.listenerCount).toBe(2);

  await pressControls('Today');

  expect(app.motionSource.listenerCount).toBe(0);
});

it('aims at the first 3 h of the next daylight at night', async () => {
  await renderApp('night');

  await pressControls('Compass');

  expect(screen.getByText(/Sun is down. For tomorrow, 7:30 am – 10:30 am/)).toBeOnTheScreen();
});

it('shows a north-up dial without a magnetometer', async () => {
  const app = await renderApp('free');
  app.motionSource.mode = 'noCompass';

  await pressControls('Compass');

  expect(screen.getByText('North up')).toBeOnTheScreen();
});
