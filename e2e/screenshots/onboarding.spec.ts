import { captureStates } from '../support/captureStates';

captureStates('onboarding', 'fresh-install', async (app, captureState) => {
  await captureState('onboarding-start');
  for (const mode of ['noFix', 'denied', 'blocked', 'servicesOff', 'hang']) {
    await app.runDevControl('Location', mode);
    await app.pressControls('Use my location');
    await captureState(`onboarding-location-${mode}`);
  }
  await app.pressControls('Enter coordinates');
  await app.fillFields({ Coordinates: '139.35, -25.9' });
  await app.pressControls('Use this spot');
  await captureState('onboarding-coordinates-invalid');
  await app.fillFields({ Coordinates: '-25.9, 139.35' });
  await captureState('onboarding-coordinates-valid');
  await app.pressControls('Use this spot');
  await captureState('onboarding-briefing');
  await app.runDevControl('Notifications', 'blocked');
  await app.pressControls('Turn on the briefing');
  await captureState('onboarding-notifications-denied');
  await app.pressControls('Not now', /Change spot/);
  await captureState('spots-empty');
});

captureStates('spots', 'pro-sample-data', async (app, captureState) => {
  await app.runDevControl('Location', 'noFix');
  await app.pressControls(/Refresh/);
  await captureState('today-no-fix');
  await app.pressControls('Choose a spot');
  await captureState('spots-list');
  await app.pressControls('Edit Marree');
  await captureState('spots-form');
});

captureStates('database error', 'database-error', async (_app, captureState) => {
  await captureState('start-database-error');
});

captureStates('render error', 'render-error-in-ar', async (app, captureState) => {
  app.page.removeAllListeners('console');
  app.page.removeAllListeners('pageerror');
  await app.openTab('Compass');
  await app.pressControls('Line up with AR');
  await app.expectText('Something went wrong');
  await captureState('start-render-error');
});
