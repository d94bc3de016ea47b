import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MARREE } from '@dev/scenarios/campsites';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeRange';
import { advanceTime, getMetricText, pressControls, renderApp } from '../support/renderApp';

describe('Today without signal', () => {
  it('shows a clear-sky estimate and no error after a fresh install', async () => {
    await renderApp('fresh-install-offline');

    await pressControls('Use my location', 'Not now');

    expect(screen.getByText('399')).toBeOnTheScreen();
    expect(screen.getByText('Clear-sky estimate')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows cloud and temperature as unknown', async () => {
    await renderApp('offline');

    expect([getMetricText('Cloud'), getMetricText('Temperature')]).toEqual(['unknown', 'unknown']);
  });

  it('shows the cached forecast with its time after a restart', async () => {
    const app = await renderApp('free');
    app.weatherSource.mode = 'fail';
    app.clock.setTime(app.clock.getNowMs() + MS_PER_HOUR);

    await app.restartApp();

    expect(screen.getByText('Offline · forecast from 10:30 am')).toBeOnTheScreen();
    expect(getMetricText('Cloud')).toBe('38 %');
  });

  it('falls back to a clear-sky estimate after 72 h', async () => {
    const app = await renderApp('free');
    app.weatherSource.mode = 'fail';

    await app.returnAfter(72 * MS_PER_HOUR);

    expect(screen.getByText('Clear-sky estimate')).toBeOnTheScreen();
  });

  it('does not show the old forecast after a 400 km move', async () => {
    const app = await renderApp('free');
    app.weatherSource.mode = 'fail';
    app.locationSource.coordinates = MARREE;

    await app.returnAfter(MS_PER_HOUR);

    expect(getMetricText('Cloud')).toBe('unknown');
  });

  it('ends a refresh that hangs after 10 s', async () => {
    const app = await renderApp('free');
    app.weatherSource.mode = 'hang';

    await pressControls(/^Refresh/);
    await advanceTime(9900);
    expect(screen.getByText('Updating forecast…')).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.getByText('Offline · forecast from 10:30 am')).toBeOnTheScreen();
  });

  it('does not ask for signal when no forecast address is configured', async () => {
    await renderApp('no-forecast-address');

    expect(screen.getByText('Cloudy where you are?')).toBeOnTheScreen();
    expect(screen.queryByText(/signal/)).toBeNull();
  });
});

describe('Today with signal', () => {
  it('shows three hourly values', async () => {
    await renderApp('free');

    expect(screen.getAllByText(/% cloud$/)).toHaveLength(3);
  });

  it('shows the 15-minute values with Pro', async () => {
    await renderApp('pro-empty');

    await pressControls('15 min');

    expect(screen.getAllByText(/% cloud$/)).toHaveLength(12);
  });

  it('downloads the forecast on pull to refresh', async () => {
    const app = await renderApp('free');
    app.weatherSource.cloudPct = 90;

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(getMetricText('Cloud')).toBe('90 %');
  });

  it('keeps a forecast under 15 min old on foreground', async () => {
    const app = await renderApp('free');

    await app.returnAfter(14 * MS_PER_MINUTE);

    expect(app.weatherSource.requestCount).toBe(1);
  });

  it('refreshes every 15 min while open', async () => {
    const app = await renderApp('free');

    await app.fastForward(31 * MS_PER_MINUTE);

    expect(app.weatherSource.requestCount).toBe(3);
  });
});
