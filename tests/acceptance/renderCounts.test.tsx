import { getPoseOnPanel } from '@dev/fakes/phonePose';
import * as sunPosition from '@/domain/sun/sunPosition';
import * as alignmentHook from '@/features/compass/hooks/useAlignment';
import * as targetHook from '@/features/compass/hooks/useResolvedTarget';
import * as descriptionHook from '@/features/compass/hooks/useTargetDescription';
import { advanceTime, getMetricText, pressControls, renderApp } from '../support/renderApp';

// A hook runs once per render of its component, so its call count is a render count.

afterEach(() => jest.restoreAllMocks());

async function turnPhoneForOneSecond({ motionSource }) {
  for (let index = 0; index < 30; index += 1) {
    motionSource.pose = getPoseOnPanel({ azimuthDeg: 100 + 3 * index, tiltDeg: 20 });
    await advanceTime(33);
  }
}

it('re-renders only the compass readouts on sensor events, at most 10 times a second', async () => {
  const app = await renderApp('free');
  await pressControls('Compass');
  const screenRenders = jest.spyOn(targetHook, 'useResolvedTarget');
  const headerRenders = jest.spyOn(descriptionHook, 'useTargetDescription');

  await turnPhoneForOneSecond(app);

  expect(screenRenders).not.toHaveBeenCalled();
  expect(headerRenders.mock.calls.length).toBeGreaterThan(5);
  expect(headerRenders.mock.calls.length).toBeLessThanOrEqual(10);
});

it.each(['Camera', 'On panel'])(
  'does not re-render the alignment screen on sensor events in mode %s',
  async (mode) => {
    const app = await renderApp('pro-basic');
    await pressControls('Compass', 'Line up with AR', mode);
    const screenRenders = jest.spyOn(alignmentHook, 'useAlignment');

    await turnPhoneForOneSecond(app);

    expect(screenRenders).not.toHaveBeenCalled();
  },
);

it('computes no sun position for a battery sample', async () => {
  const app = await renderApp('pro-sample-data');
  await pressControls('Compass', 'Battery', 'Trips', /^Birdsville Track/, /Here now/);
  await advanceTime(6000);
  const getSunPosition = jest.spyOn(sunPosition, 'getSunPosition');

  app.bleTransport.monitors.jbd.reading.soc = 59;
  await advanceTime(5000);

  expect(getMetricText('Now, live')).toBe('59 %');
  expect(getSunPosition).not.toHaveBeenCalled();
});
