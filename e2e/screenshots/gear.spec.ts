import { captureStates } from '../support/captureStates';

captureStates('gear forms', 'pro-empty', async (app, captureState) => {
  await app.openTab('Gear');
  await captureState('gear-empty');
  await app.pressControls(/Add a battery/, 'Save battery');
  await captureState('gear-battery-errors');
  await app.pressControls(/Find your battery/);
  await app.fillFields({ Search: 'lion' });
  await captureState('gear-battery-search');
  await app.pressControls('Close', 'Back', /Add a charger/, 'Save charger');
  await captureState('gear-charger-errors');
  await app.pressControls('Back', /Add camp gear/, 'Runs at a set time', 'Save camp gear');
  await captureState('gear-load-errors');
  await app.pressControls('Back', 'Discard', /Add a panel/);
  await app.fillFields({ Name: 'Blanket', 'Rated power': '2400' });
  await app.pressControls('Save panel');
  await captureState('gear-panel-errors');
  await app.pressControls('Back');
  await captureState('gear-discard');
});

captureStates('gear list', 'pro-sample-data', async (app, captureState) => {
  await app.openTab('Gear');
  await captureState('gear-list');
  await app.pressControls('New rig', /House battery/, 'Save rig');
  await captureState('gear-rig-editor');
  await app.pressControls('Back', 'Discard', /^House battery 200/, 'Delete House battery');
  await captureState('gear-blocked-delete');
});

captureStates('long gear names', 'pro-long-names', async (app, captureState) => {
  await app.openTab('Gear');
  await captureState('gear-long-names');
});
