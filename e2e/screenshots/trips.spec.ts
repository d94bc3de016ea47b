import { captureStates } from '../support/captureStates';

captureStates('a new trip', 'pro-basic', async (app, captureState) => {
  await app.openTab('Trips');
  await captureState('trips-empty');
  await app.pressControls('Plan a trip');
  await app.fillFields({ 'Trip name': 'Nullarbor' });
  await captureState('trips-new');
  await app.pressControls('Create trip');
  await captureState('trip-no-stops');
});

captureStates('a trip under way', 'pro-sample-data', async (app, captureState) => {
  await app.openTab('Trips');
  await captureState('trips-list');
  await app.pressControls(/^Channel Country/);
  await captureState('trip-archived');
  await app.pressControls('Back', /^Birdsville Track/);
  await captureState('trip-active');
  await app.pressControls(/^Marree/);
  await captureState('trip-stop-beyond-forecast');
  await app.pressControls('Back', /^Mungerannie/);
  await captureState('trip-stop');
  await app.pressControls('Edit stop', 'Decrease Arrive', 'Save stop');
  await captureState('trip-stop-editor');
  await app.pressControls('Back', 'Discard');
  await app.expectText('Day by day');
  await app.pressControls('Back', 'Reorder stops');
  await captureState('trip-reorder');
  await app.pressControls('Close', /Finish trip/);
  await captureState('trip-review');
});

captureStates('a stop after dark', 'pro-night', async (app, captureState) => {
  await app.openTab('Trips');
  await app.pressControls(/^Birdsville Track/, /Here now/);
  await captureState('trip-stop-after-dark');
});

captureStates('long trip names', 'pro-long-names', async (app, captureState) => {
  await app.openTab('Trips');
  await app.pressControls(/^The long way/);
  await captureState('trip-long-names');
});
