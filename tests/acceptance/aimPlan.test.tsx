import { screen } from '@testing-library/react-native';
import { MARREE } from '@dev/scenarios/campsites';
import { getMetricText, pressControls, renderApp } from '../support/renderApp';

const BEFORE_SUNRISE = { time: '2027-07-01T06:00:00+10:00' };

describe('the aiming plan', () => {
  it('compares flat panels with aimed ones on a clear winter day', async () => {
    await renderApp('pro-offline', BEFORE_SUNRISE);

    await pressControls('Compass', /Aiming plan/);

    expect(screen.getByRole('radio', { name: /Lying flat/ })).toHaveTextContent(/567 Wh/);
    expect(screen.getByRole('radio', { name: /Aimed once/ })).toHaveTextContent(/\+74% over flat/);
  });

  it('opens the compass on the target of a step', async () => {
    await renderApp('pro-offline', BEFORE_SUNRISE);

    await pressControls(/Best 3 h/, /Aiming plan/, /Aimed twice/, /12:46 pm – 6:02 pm/);

    expect(
      screen.getByText(/Face your panels to 331° NNW.*For 12:46 pm – 6:02 pm/),
    ).toBeOnTheScreen();
  });

  it('says that aiming is not worth the effort under overcast', async () => {
    await renderApp('pro-overcast');

    await pressControls('Compass', /Aiming plan/);

    expect(screen.getAllByText('Not worth the effort')).toHaveLength(3);
  });

  it.each([
    ['pro-night', 'For tomorrow'],
    ['pro-empty', 'No portable panel'],
    ['pro-polar-night', 'It’s polar night, so the sun doesn’t rise.'],
  ] as const)('reads in %s: %s', async (scenario, expectedText) => {
    await renderApp(scenario);

    await pressControls('Compass', /Aiming plan/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a stored aim', () => {
  async function storeCompassAim() {
    const app = await renderApp('pro-basic');
    await pressControls('Compass', 'Use this aim in my estimates', 'Today');
    return app;
  }

  it('raises the output, also after a restart', async () => {
    const app = await storeCompassAim();

    await app.restartApp();

    expect(getMetricText('Output now')).toBe('120 W');
  });

  it.each([[['Lay flat']], [['Packed', 'Out']]])('is cleared by pressing %j', async (controls) => {
    await storeCompassAim();

    await pressControls(...controls);

    expect(getMetricText('Output now')).toBe('66 W');
  });

  it('is cleared by moving camp', async () => {
    const app = await storeCompassAim();
    app.locationSource.coordinates = MARREE;

    await app.returnAfter(0);

    expect(screen.getByText(/^Lying flat/)).toBeOnTheScreen();
  });
});
