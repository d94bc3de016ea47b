import { captureStates } from '../support/captureStates';

for (const scenario of [
  'offline',
  'offline-cached',
  'no-forecast-address',
  'overcast',
  'night',
  'pro-overcast',
] as const) {
  captureStates(`Today: ${scenario}`, scenario, (_app, captureState) =>
    captureState(`today-${scenario}`),
  );
}

for (const scenario of [
  'pro-sample-data',
  'pro-night',
  'pro-empty',
  'pro-polar-day',
  'pro-polar-night',
  'pro-long-names',
] as const) {
  captureStates(`Today and its screens: ${scenario}`, scenario, async (app, captureState) => {
    await captureState(`today-${scenario}`);
    await app.pressControls(/^(Sun path|Tomorrow)$/);
    await captureState(`sun-path-${scenario}`);
    await app.pressControls('Back', /Best (3\sh|window)/);
    await captureState(`best-window-${scenario}`);
  });
}

captureStates('free Today', 'free', async (app, captureState) => {
  await captureState('today-free');
  await app.runDevControl('Weather', 'hang');
  await app.pressControls(/Refresh/);
  await captureState('today-refreshing');
  await app.pressControls(/^Efficiency/);
  await captureState('today-efficiency-sheet');
  await app.pressControls('Close', /^Cloud:/, 'Mostly cloudy', /^Your cloud/);
  await captureState('today-cloud-sheet');
  await app.pressControls('Remove my answer', 'Sun path');
  await captureState('sun-path-free');
});

captureStates('entering the charge', 'pro-no-charge', async (app, captureState) => {
  await captureState('today-no-charge');
  await app.pressControls('Enter the charge');
  await app.fillFields({ 'House battery': '120' });
  await app.pressControls('Save charge');
  await captureState('today-charge-sheet');
  await app.fillFields({ 'House battery': '70' });
  await app.pressControls('Save charge', 'Packed');
  await captureState('today-packed');
});

captureStates('custom and passed windows', 'pro-basic', async (app, captureState) => {
  await app.pressControls(/Best 3\sh/, 'Custom');
  await captureState('best-window-custom');
  await app.pressControls(...Array(8).fill('Decrease End'));
  await captureState('best-window-invalid');
  await app.pressControls('Optimal');
  await app.runDevControl('Leave the app for', '5 h');
  await captureState('best-window-passed');
});

for (const scenario of ['pro-shortfall', 'pro-offline', 'pro-polar-night'] as const) {
  captureStates(`battery outlook: ${scenario}`, scenario, async (app, captureState) => {
    await app.pressControls(/If overcast/);
    await captureState(`battery-outlook-${scenario}`);
  });
}

captureStates('battery outlook without a charge', 'pro-basic', async (app, captureState) => {
  await app.pressControls(/If overcast/);
  await app.runDevControl('Leave the app for', '25 h');
  await captureState('battery-outlook-no-charge');
});

captureStates('a forecast that cannot be written', 'free', async (app, captureState) => {
  await app.expectText('Updated just now');
  await app.runDevControl('Storage', 'full');
  await app.pressControls(/Refresh/);
  await app.expectText('Forecast not saved');
  await captureState('today-forecast-not-saved');
});
