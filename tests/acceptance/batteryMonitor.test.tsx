import { screen } from '@testing-library/react-native';
import { MONITOR_IDS } from '@dev/fakes/bms/monitors.fake';
import { createPendingPromise } from '@dev/fakes/pendingPromise';
import { MS_PER_MINUTE } from '@/domain/time/timeRange';
import { advanceTime, getMetricText, pressControls, renderApp } from '../support/renderApp';

it('pairs a JK monitor over one connection and shows its readings', async () => {
  const app = await renderApp('pro-basic');

  await pressControls('Battery', 'Pair a monitor', /^JK-/);
  await advanceTime(2000);

  expect(['Draining', 'Voltage', 'Temperature'].map(getMetricText)).toEqual([
    '2.4 A',
    '13.2 V',
    '21 °C',
  ]);
  expect(screen.getByText('32 W')).toBeOnTheScreen();
  expect(app.bleTransport.attemptTimesMs).toHaveLength(1);
});

it('says that another device is not supported, and releases it', async () => {
  const app = await renderApp('pro-basic');

  await pressControls('Battery', 'Pair a monitor', /^L-12100/);

  expect(await screen.findByText(/^Monitor not supported yet/)).toBeOnTheScreen();
  expect(app.bleTransport.isConnected(MONITOR_IDS.unsupported)).toBe(false);
});

it('says when Bluetooth is off', async () => {
  const app = await renderApp('pro-basic');
  app.bleTransport.mode = 'bluetoothOff';

  await pressControls('Battery', 'Pair a monitor');

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('feeds the live charge to the tracker and the Gear row', async () => {
  await renderApp('pro-sample-data');
  await advanceTime(1000);

  expect(getMetricText('Now, live')).toBe('58 %');
  await pressControls('Gear');
  expect(screen.getByText(/58% live/)).toBeOnTheScreen();
});

it('shows the age of the last reading, and no voltage, once disconnected', async () => {
  const app = await renderApp('pro-sample-data');
  await pressControls('Battery');
  await advanceTime(1000);
  app.bleTransport.monitors.jbd.mode = 'outOfRange';

  await app.fastForward(5 * MS_PER_MINUTE);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Last reading 4 min ago/);
  expect(getMetricText('Voltage')).toBe('unknown');
});

it('releases the monitor in the background and reconnects on foreground', async () => {
  const app = await renderApp('pro-sample-data');

  await app.setForeground(false);
  expect(app.bleTransport.isConnected(MONITOR_IDS.jbd)).toBe(false);
  await app.setForeground(true);

  expect(app.bleTransport.isConnected(MONITOR_IDS.jbd)).toBe(true);
});

it('stays connected behind a share sheet that the app opened', async () => {
  const app = await renderApp('pro-charging');
  app.backupFileStore.shareFile = createPendingPromise;
  await pressControls('Settings', /Back up now/);

  await app.setForeground(false);

  expect(app.bleTransport.isConnected(MONITOR_IDS.jbd)).toBe(true);
});

it('disconnects a monitor that is unpaired', async () => {
  const app = await renderApp('pro-sample-data');

  await pressControls('Battery', /Unpair monitor/, 'Unpair');

  expect(app.bleTransport.isConnected(MONITOR_IDS.jbd)).toBe(false);
});

it('keeps the screen on when asked to', async () => {
  const app = await renderApp('pro-sample-data');

  await pressControls('Battery', 'Keep screen on');

  expect(app.appLifecycle.keepAwakeTags.size).toBe(1);
});
