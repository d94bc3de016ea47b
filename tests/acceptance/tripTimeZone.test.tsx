import { screen } from '@testing-library/react-native';
import { createFakeWeatherSource } from '@dev/fakes/weather.fake';
import { MUNGERANNIE } from '@dev/scenarios/campsites';
import { createTripRecords } from '@dev/scenarios/sampleTrips';
import { createSequence } from '@/domain/math/numbers';
import { advanceTime, getMetricText, pressControls, renderApp } from '../support/renderApp';

const DATES = { arrive: '2027-07-02', depart: '2027-07-02' };

describe('a stop in another time zone', () => {
  it('shows its best window in its own time', async () => {
    await renderApp('pro-sample-data');

    await pressControls('Trips', /^Birdsville Track/, /^Marree/);

    // Solar noon at Marree on 18 July is at 12:24 ACST, which is 12:54 on the phone.
    expect(screen.getByRole('heading', { name: '11:00 am – 2:00 pm' })).toBeOnTheScreen();
    expect(screen.getByText('Adelaide time, UTC+9:30')).toBeOnTheScreen();
  });

  it.each([
    [
      { name: 'Eucla', lat: -31.68, lon: 128.88, tz: 'Australia/Eucla' },
      'Best 10:45 am – 1:45 pm Eucla time',
    ],
    [
      { name: 'Apia', lat: -13.83, lon: -171.76, tz: 'Pacific/Apia' },
      'Best 11:00 am – 2:00 pm Apia time',
    ],
    [
      { name: 'Pago Pago', lat: -14.28, lon: -170.7, tz: 'Pacific/Pago_Pago' },
      'Best 11:00 am – 2:00 pm Pago Pago time',
    ],
  ])('names the zone of %j', async (campsite, expectedText) => {
    const trip = createTripRecords(1, { name: 'Far away', status: 'planned' }, [
      { ...campsite, ...DATES },
    ]);
    await renderApp('pro-offline', { trips: [trip] });

    await pressControls('Trips', /^Far away/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the forecasts of a trip', () => {
  it('puts the overcast figure beside a stop beyond the forecast', async () => {
    await renderApp('pro-sample-data');

    await pressControls('Trips', /^Birdsville Track/, /^Marree/);

    expect(getMetricText('Solar, clear day')).toBe('862 Wh');
    expect(screen.getByText('216 Wh a day if overcast')).toBeOnTheScreen();
  });

  it('keeps the other stops when one download fails', async () => {
    const { getSlices } = createFakeWeatherSource();
    const weatherSource = {
      getSlices: (lat, ...rest) =>
        lat === MUNGERANNIE.lat ? Promise.reject(new Error('HTTP 503')) : getSlices(lat, ...rest),
    };
    await renderApp('pro-sample-data', { services: { weatherSource } });

    await pressControls('Trips', /^Birdsville Track/);

    expect(screen.getByRole('button', { name: /^Mungerannie/ })).not.toHaveTextContent(/Updated/);
    expect(screen.getByRole('button', { name: /^Clayton/ })).toHaveTextContent(/Updated just now/);
  });

  it('downloads three stops at a time', async () => {
    const stops = createSequence(1, 5).map((offset) => ({
      ...MUNGERANNIE,
      ...DATES,
      lat: -27 - offset,
    }));
    const app = await renderApp('pro-basic', {
      trips: [createTripRecords(1, { name: 'Five stops', status: 'planned' }, stops)],
    });
    Object.assign(app.weatherSource, { mode: 'hang', requestCount: 0 });

    await pressControls('Trips', /^Five stops/);

    expect(app.weatherSource.requestCount).toBe(3);
  });
});

it('reads today’s stop live after dark', async () => {
  await renderApp('pro-night');
  await advanceTime(1000);

  await pressControls('Trips', /^Birdsville Track/, /Here now/);

  expect(getMetricText('Now, live')).toBe('74 %');
  expect(screen.getByText('Lasts the night')).toBeOnTheScreen();
});
