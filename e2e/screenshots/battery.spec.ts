import { captureStates } from '../support/captureStates';

for (const scenario of ['pro-empty', 'pro-two-batteries', 'pro-long-names'] as const) {
  captureStates(`battery: ${scenario}`, scenario, async (app, captureState) => {
    await app.openTab('Battery');
    await captureState(`battery-${scenario}`);
  });
}

captureStates('pairing', 'pro-basic', async (app, captureState) => {
  await app.openTab('Battery');
  await captureState('battery-not-paired');
  await app.pressControls('History');
  await captureState('history-empty');
  await app.runDevControl('Bluetooth', 'bluetoothOff');
  await app.pressControls('Live', 'Pair a monitor');
  await captureState('pairing-bluetooth-off');
  await app.runDevControl('Bluetooth', 'denied');
  await app.pressControls('Scan again');
  await captureState('pairing-denied');
  await app.runDevControl('Bluetooth', 'ready');
  await app.runDevControl('Monitors', 'outOfRange');
  await app.pressControls('Scan again');
  await captureState('pairing-scanning');
  await app.runDevControl('Fast-forward', '1 min');
  await captureState('pairing-none-found');
  await app.runDevControl('Monitors', 'ok');
  await app.pressControls('Scan again', /L-12100/);
  await captureState('pairing-connecting');
  await app.expectText('Monitor not supported yet');
  await captureState('pairing-unsupported');
  await app.pressControls(/JBD-/);
  await app.expectText('116 of 200 Ah');
  await app.runDevControl('Fast-forward', '5 min');
  await app.pressControls('History');
  await captureState('history-first-day');
});

captureStates('live battery and history', 'pro-sample-data', async (app, captureState) => {
  await app.openTab('Battery');
  await captureState('battery-live');
  await app.runDevControl('Monitors', 'outOfRange');
  await app.runDevControl('Fast-forward', '5 min');
  await captureState('battery-disconnected');
  await app.pressControls('History');
  await captureState('history-week');
  await app.pressControls('30 days');
  await captureState('history-month');
  await app.pressControls(/^Yesterday/);
  await captureState('history-day');
});

captureStates('charging after dark', 'pro-night', async (app, captureState) => {
  await app.openTab('Battery');
  await app.runDevControl('Monitors', 'charge at +10 A');
  await app.expectText('Charging after dark');
  await captureState('battery-after-dark');
  await app.pressControls('Generator');
  await captureState('battery-generator');
});
