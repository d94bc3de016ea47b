import { screen } from '@testing-library/react-native';
import { BLANKET, createRigGear, HOUSE_BATTERY, TRAILER_BATTERY } from '@dev/scenarios/sampleGear';
import { EMPTY_GEAR } from '@/domain/gear/gearCollections';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { fillFields, getMetricText, pressControls, renderApp } from '../support/renderApp';

function getPanelFigures() {
  return ['Output now', 'Recharge', 'Today'].map(getMetricText);
}

describe('estimated output', () => {
  it('is 136 W for a 200 W panel with 15% loss at 800 W/m²', async () => {
    await renderApp('pro-800-irradiance');

    expect(screen.getByText('800')).toBeOnTheScreen();
    expect(getMetricText('Output now')).toBe('136 W');
  });

  it('is 0 when the panels are packed', async () => {
    await renderApp('pro-800-irradiance');

    await pressControls('Packed');

    expect(getPanelFigures()).toEqual(['0 W', '−0.9 %/h', '0 Wh']);
  });

  it('returns to its previous values when the panels are out again', async () => {
    await renderApp('pro-800-irradiance');
    const initialFigures = getPanelFigures();

    await pressControls('Packed', 'Out');

    expect(getPanelFigures()).toEqual(initialFigures);
  });

  it('shows watts and a prompt in place of percentages without a battery', async () => {
    await renderApp('pro-empty', { gear: { ...EMPTY_GEAR, panels: [BLANKET] } });

    expect(getMetricText('Output now')).toBe('66 W');
    expect(screen.queryByText('Recharge')).toBeNull();
    expect(screen.getByText('Add a battery')).toBeOnTheScreen();
  });
});

describe('the battery tracker', () => {
  it('projects sundown and sunrise from an entered charge', async () => {
    await renderApp('pro-no-charge');

    await pressControls('Enter the charge');
    await fillFields({ 'House battery': '60%' });
    await pressControls('Save charge');

    expect(['Sundown', 'Sunrise'].map(getMetricText)).toEqual(['70 %', '57 %']);
  });

  it('reads 70% for 200 Ah at 90% with 100 Ah at 30%, also after a restart', async () => {
    const app = await renderApp('pro-empty', {
      gear: createRigGear({ batteries: [HOUSE_BATTERY, TRAILER_BATTERY] }),
    });
    await pressControls('Enter the charge');
    await fillFields({ 'House battery': '90', 'Trailer battery': '30' });
    await pressControls('Save charge');

    await app.restartApp();

    expect(getMetricText('Now, estimate')).toBe('70 %');
  });

  it('warns when the battery is low by morning', async () => {
    await renderApp('pro-overcast');

    expect(screen.getByText('Low by morning')).toBeOnTheScreen();
  });

  it('does not pass the sunrise check without loads', async () => {
    await renderApp('pro-basic', {
      gear: createRigGear({ panels: [BLANKET], batteries: [HOUSE_BATTERY] }),
    });

    expect(screen.getByText('No camp gear on')).toBeOnTheScreen();
  });

  it('keeps the charge gained before the panels were packed', async () => {
    const app = await renderApp('pro-basic');
    await app.returnAfter(3 * MS_PER_HOUR);

    await pressControls('Packed');

    expect(getMetricText('Now, estimate')).toBe('68 %');
  });

  it('asks for the charge again after 24 h', async () => {
    const app = await renderApp('pro-basic');

    await app.returnAfter(25 * MS_PER_HOUR);

    expect(screen.getByText('Enter the charge')).toBeOnTheScreen();
  });
});
