import { captureStates } from '../support/captureStates';

captureStates('free compass', 'free', async (app, captureState) => {
  await app.openTab('Compass');
  await captureState('compass-free');
  for (const step of ['right 10°', 'right 10°', 'right 2°']) await app.runDevControl('Phone', step);
  await captureState('compass-on-target');
  await app.runDevControl('Motion', 'interference');
  await captureState('compass-interference');
});

captureStates('no compass', 'pro-basic', async (app, captureState) => {
  await app.runDevControl('Motion', 'noCompass');
  await app.openTab('Compass');
  await captureState('compass-no-sensor');
  await app.pressControls('Line up with AR');
  await captureState('alignment-no-sensor');
});

for (const scenario of [
  'pro-basic',
  'pro-night',
  'pro-overcast',
  'pro-empty',
  'pro-polar-night',
] as const) {
  captureStates(`aiming plan: ${scenario}`, scenario, async (app, captureState) => {
    await app.openTab('Compass');
    await captureState(`compass-${scenario}`);
    await app.pressControls(/Aiming plan/);
    if (scenario === 'pro-night') await app.pressControls(/Aimed three times/);
    await captureState(`aim-plan-${scenario}`);
  });
}

captureStates('alignment', 'pro-basic', async (app, captureState) => {
  await app.openTab('Compass');
  await app.pressControls('Line up with AR');
  await captureState('alignment-camera-off-screen');
  for (const step of ['camera at the sun', 'left 10°', 'down 10°'])
    await app.runDevControl('Phone', step);
  await captureState('alignment-camera-near');
  await app.runDevControl('Phone', 'camera at the sun');
  await app.expectText('Aligned');
  await captureState('alignment-camera-aligned');
  await app.pressControls('On panel', 'Turn sound off');
  await app.runDevControl('Phone', 'on a panel facing the sun');
  await app.expectText('Your panel is on target');
  await captureState('alignment-panel-aligned-muted');
  await app.pressControls('Use this aim in my estimates');
  await app.openTab('Today');
  await captureState('today-aimed');
});

captureStates('camera denied', 'pro-camera-denied', async (app, captureState) => {
  await app.openTab('Compass');
  await app.pressControls('Line up with AR');
  for (const step of ['on a panel facing the sun', 'left 10°'])
    await app.runDevControl('Phone', step);
  await captureState('alignment-camera-denied');
  await app.pressControls('On panel');
  await app.runDevControl('Motion', 'interference');
  await captureState('alignment-interference');
});

captureStates('alignment at night', 'pro-night', async (app, captureState) => {
  await app.openTab('Compass');
  await app.pressControls('Line up with AR', 'On panel');
  await captureState('alignment-sun-down');
});
