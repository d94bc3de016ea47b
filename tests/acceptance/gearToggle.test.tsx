import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getMetricText,
  pressControls,
  renderApp,
} from '../support/renderApp';

function getDrawFigures() {
  return ['Recharge', 'Sunrise'].map(getMetricText);
}

describe('toggling a load', () => {
  it('changes the projections both ways', async () => {
    await renderApp('pro-basic');

    await pressControls('Gear', 'Fridge', 'Today');
    expect(getDrawFigures()).toEqual(['+2.7 %/h', '77 %']);
    await pressControls('Gear', 'Fridge', 'Today');

    expect(getDrawFigures()).toEqual(['+1.8 %/h', '57 %']);
  });

  it('keeps its fields', async () => {
    await renderApp('pro-basic');

    await pressControls('Gear', 'Fridge', 'Fridge');

    expect(screen.getByText('45 W for 12 h · 540 Wh a day')).toBeOnTheScreen();
  });
});

describe('rigs', () => {
  async function activateRig(name) {
    await pressControls('Gear');
    fireEvent.press(screen.getByRole('radio', { name }));
    await advanceTime(0);
  }
  it('changes the figures when another rig is activated', async () => {
    await renderApp('pro-sample-data');

    await activateRig('Weekender');

    expect(screen.getByText('200 W solar · 2,400 Wh battery · 540 Wh a day')).toBeOnTheScreen();
  });

  it('keeps a rig made by ticking gear over a restart', async () => {
    const app = await renderApp('pro-basic');
    await pressControls('Gear', 'New rig', /^Fridge/);
    await fillFields({ Name: 'Day trip' });
    await pressControls('Save rig');

    await app.restartApp();
    await activateRig('Day trip');

    expect(screen.getByText('Not in Day trip')).toBeOnTheScreen();
  });

  it('activates another rig when the active one is deleted', async () => {
    await renderApp('pro-sample-data');

    await pressControls('Gear', /8 items · in use/, 'Delete Big lap', 'Delete');

    expect(screen.getByRole('radio', { name: 'Weekender' })).toBeChecked();
  });
});
