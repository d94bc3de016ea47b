import { test } from '../support/appPage';

test('a user unlocks Pro, adds gear, pairs a monitor and reads the history', async ({ app }) => {
  await app.loadScenario('free');
  await app.pressControls(/Will your battery last/, 'Unlock Pro for $19.99');

  await app.pressControls(/Add a panel/);
  await app.fillFields({ Name: 'Blanket', 'Rated power': '200' });
  await app.pressControls('Save panel', /Add a battery/, /Find your battery/);
  await app.fillFields({ Search: 'berger' });
  await app.pressControls(/Berger Lithium/, 'Save battery');
  await app.expectText('Enter the charge');

  await app.openTab('Battery');
  await app.pressControls('Pair a monitor', /L-12100BNNA70/);
  await app.expectText('Monitor not supported yet');
  await app.pressControls(/JBD-SP04S034/);
  await app.expectText('116 of 200 Ah');

  await app.runDevControl('Monitors', 'replay 1 h of +10 A at 13.2 V');
  await app.pressControls('History');

  await app.expectText(/Solar 132\sWh/);
  await app.expectText('Partial: 1 h observed');
});

test('a JK monitor pairs and streams', async ({ app }) => {
  await app.loadScenario('pro-basic');
  await app.openTab('Battery');

  await app.pressControls('Pair a monitor', /JK-B2A8S20P/);

  await app.expectText('162 of 200 Ah');
});
