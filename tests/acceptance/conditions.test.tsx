import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { getMetricText, pressControls, renderApp } from '../support/renderApp';

describe('manual cloud cover', () => {
  async function chooseOvercast() {
    const app = await renderApp('offline');
    await pressControls(/^Cloud:/, 'Overcast');
    return app;
  }

  it('lowers the figures and is labelled as the user’s own', async () => {
    await chooseOvercast();

    expect(getMetricText('Efficiency')).toBe('25 %');
    expect(screen.getByText('Cloud set by you')).toBeOnTheScreen();
  });

  it('outlasts a failed refresh', async () => {
    await chooseOvercast();

    await pressControls(/^Refresh/);

    expect(getMetricText('Your cloud')).toBe('100 %');
  });

  it('ends with a successful refresh', async () => {
    const app = await chooseOvercast();
    app.weatherSource.mode = 'ok';

    await pressControls(/^Refresh/);

    expect(getMetricText('Cloud')).toBe('38 %');
  });

  it('does not revise the estimated charge when it is removed', async () => {
    const app = await renderApp('pro-offline');
    await pressControls(/^Cloud:/, 'Overcast');
    await app.returnAfter(4 * MS_PER_HOUR);
    const estimatedCharge = getMetricText('Now, estimate');

    await pressControls(/^Your cloud:/, 'Remove my answer');

    expect(getMetricText('Now, estimate')).toBe(estimatedCharge);
  });

  it('ends at sunset', async () => {
    const app = await chooseOvercast();

    await app.returnAfter(8 * MS_PER_HOUR);

    expect(getMetricText('Cloud')).toBe('unknown');
  });
});

it('shows the temperature in the chosen unit', async () => {
  await renderApp('free');

  await pressControls('Settings', '°F', 'Back');

  expect(getMetricText('Temperature')).toBe('61 °F');
});
