import { expect, it } from 'vitest';
import { BIRDSVILLE, MARREE } from '@dev/scenarios/campsites';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { openScenarioStores } from '@tests/support/scenarioStores';
import { MS_PER_DAY } from '@/domain/time/timeRange';
import { findNearestForecast } from '@/domain/weather/forecastCache';
import { selectRefreshStatus } from './weather.store';

it('keeps the cache when a reply is empty', async () => {
  const { stores, fakes } = await openScenarioStores(SCENARIOS['offline-cached']);
  fakes.weatherSource.getSlices = async () => [];

  await stores.weather.getState().refreshForecast(BIRDSVILLE);

  expect(stores.weather.getState().forecasts[0].slices).toHaveLength(8 * 96);
});

it('does not use a reply for another spot', async () => {
  const { stores } = await openScenarioStores(SCENARIOS.free);

  await stores.weather.getState().refreshForecast(MARREE);

  expect(findNearestForecast(stores.weather.getState().forecasts, BIRDSVILLE)).toBeNull();
});

it('keeps yesterday’s slices when it refreshes', async () => {
  const { stores } = await openScenarioStores({ cachedForecastAgeMs: MS_PER_DAY });

  await stores.weather.getState().refreshForecast(BIRDSVILLE);

  expect(stores.weather.getState().forecasts.map(({ slices }) => slices.length)).toEqual([9 * 96]);
});

it('keeps a trip stop’s longer range when the same campsite refreshes', async () => {
  const { stores } = await openScenarioStores(SCENARIOS.free);
  await stores.weather.getState().refreshForecast(BIRDSVILLE, '2027-07-12');

  await stores.weather.getState().refreshForecast(BIRDSVILLE);

  expect(stores.weather.getState().forecasts[0].slices).toHaveLength(12 * 96);
});

it('downloads a longer range that is requested during a shorter download', async () => {
  const { stores } = await openScenarioStores(SCENARIOS.free);
  const { refreshStaleForecast } = stores.weather.getState();

  await Promise.all([
    refreshStaleForecast(BIRDSVILLE),
    refreshStaleForecast(BIRDSVILLE, '2027-07-12'),
  ]);

  expect(stores.weather.getState().forecasts[0].slices).toHaveLength(12 * 96);
});

it('uses a download that cannot be written, and reports the write', async () => {
  const { stores, fakes } = await openScenarioStores(SCENARIOS.free);
  fakes.storage.mode = 'full';

  await stores.weather.getState().refreshForecast(BIRDSVILLE);

  expect(stores.weather.getState().forecasts).toHaveLength(1);
  expect(selectRefreshStatus(stores.weather.getState(), BIRDSVILLE)).toBe('writeFailed');
});
