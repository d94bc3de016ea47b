import { act, screen } from '@testing-library/react-native';
import { NIGHT_TIME } from '@dev/scenarios/scenarios';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeRange';
import { pressControls, renderApp } from '../support/renderApp';

const DRIVE_DETECTION = { settings: { proUnlocked: true, driveDetect: true } };

it('credits 1 h of +10 A at 13.2 V as 132 Wh of solar, on a partial day', async () => {
  const app = await renderApp('pro-charging');

  await app.fastForward(MS_PER_HOUR);
  await pressControls('Battery', 'History');

  expect(screen.getByText('Solar 132 Wh')).toBeOnTheScreen();
  expect(screen.getByText('Partial: 1 h observed')).toBeOnTheScreen();
});

it('credits the same hour to a running generator, and none to solar', async () => {
  const app = await renderApp('pro-charging');
  await pressControls('Battery', 'Generator running');

  await app.fastForward(MS_PER_HOUR);
  await pressControls('History');

  expect(screen.getByText('Generator 132 Wh')).toBeOnTheScreen();
  expect(screen.getByText('Solar 0 Wh')).toBeOnTheScreen();
});

it('credits a drive to the DC-DC charger from its first minute, with no location request', async () => {
  const app = await renderApp('pro-charging', DRIVE_DETECTION);
  const initialFixCount = app.locationSource.fixCount;
  app.motionSource.mode = 'driving';

  await app.fastForward(10 * MS_PER_MINUTE);
  await pressControls('Battery', 'History');

  expect(screen.getByText('DC-DC 22 Wh')).toBeOnTheScreen();
  expect(screen.getByText('Solar 0 Wh')).toBeOnTheScreen();
  expect(app.locationSource.fixCount).toBe(initialFixCount);
});

it('does not take 2 min of motion for a drive', async () => {
  const app = await renderApp('pro-charging', DRIVE_DETECTION);
  app.motionSource.mode = 'driving';
  await app.fastForward(2 * MS_PER_MINUTE);
  app.motionSource.mode = 'still';

  await app.fastForward(8 * MS_PER_MINUTE);
  await pressControls('Battery', 'History');

  expect(screen.getByText('Solar 22 Wh')).toBeOnTheScreen();
});

it('credits charge after dark to "other" once the user says the panels are packed', async () => {
  const app = await renderApp('pro-charging', { time: NIGHT_TIME });
  await pressControls('Battery', 'Panels packed');

  await app.fastForward(10 * MS_PER_MINUTE);
  await pressControls('History');

  expect(screen.getByText('Other 22 Wh')).toBeOnTheScreen();
});

it('captions an average from daylight alone as not typical', async () => {
  const app = await renderApp('pro-charging');

  await app.fastForward(10 * MS_PER_MINUTE);
  await pressControls('Battery', 'History');

  expect(screen.getByText('Scaled up from 10 min observed · not a typical day')).toBeOnTheScreen();
});

it('reads history one page at a time', async () => {
  await renderApp('pro-sample-data', { historyDayCount: 70 });
  await pressControls('Battery', 'History');
  expect(screen.getByTestId('history-list').props.data).toHaveLength(30);

  await act(async () => screen.getByTestId('history-list').props.onEndReached());

  expect(screen.getByTestId('history-list').props.data).toHaveLength(60);
});
