import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeBleTransport } from '@dev/fakes/bms/bleTransport.fake';
import { createFakeClock } from '@dev/fakes/clock.fake';
import { createBmsLink } from './bms.service';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  return () => vi.useRealTimers();
});

function connectMonitor(name, monitorChanges = {}) {
  const clock = createFakeClock('UTC');
  const transport = createFakeBleTransport(clock);
  const monitor = Object.assign(transport.monitors[name], monitorChanges);
  const listeners = { onState: vi.fn(), onSample: vi.fn() };
  const disconnectMonitor = createBmsLink(transport, clock).connect(monitor.id, listeners);
  const listRequests = () =>
    monitor.requests.map((request) => Buffer.from(request).toString('hex'));
  return { transport, monitor, disconnectMonitor, listRequests, ...listeners };
}

describe.each(['jbd', 'jk'])('a %s monitor', (name) => {
  it('gives a sample every 5 s', async () => {
    const { onSample } = connectMonitor(name);

    await vi.advanceTimersByTimeAsync(59_000);

    expect(onSample).toHaveBeenCalledTimes(12);
  });

  it('is detected on a service that is not its usual one', async () => {
    const { onState } = connectMonitor(name, {
      uuids: { service: 'fff0', notify: 'fff1', write: 'fff2' },
    });

    await vi.advanceTimersByTimeAsync(5000);

    expect(onState).toHaveBeenLastCalledWith('connected');
  });

  it.each(['silent', 'corrupt'])('is disconnected after 30 s in mode %s', async (mode) => {
    const { monitor, onState } = connectMonitor(name);
    await vi.advanceTimersByTimeAsync(1300);
    monitor.mode = mode;

    await vi.advanceTimersByTimeAsync(28_000);
    expect(onState).toHaveBeenLastCalledWith('connected');
    await vi.advanceTimersByTimeAsync(2000);

    expect(onState).toHaveBeenLastCalledWith('disconnected');
  });

  it('reconnects after the radio link drops', async () => {
    const { transport, monitor, onState } = connectMonitor(name);
    await vi.advanceTimersByTimeAsync(2000);

    transport.dropConnection(monitor.id);
    await vi.advanceTimersByTimeAsync(7000);

    expect(onState.mock.calls.flat()).toEqual(['connected', 'disconnected', 'connected']);
  });

  it('leaves no timer after it is released', async () => {
    const { disconnectMonitor } = connectMonitor(name);
    await vi.advanceTimersByTimeAsync(2000);

    disconnectMonitor();

    expect(vi.getTimerCount()).toBe(0);
  });
});

it('sends a JBD monitor only the basic-info request', async () => {
  const { listRequests } = connectMonitor('jbd');

  await vi.advanceTimersByTimeAsync(60_000);

  expect(new Set(listRequests())).toEqual(new Set(['dda50300fffd77']));
});

it('sends a JK monitor no further request during an hour of streaming', async () => {
  const { listRequests } = connectMonitor('jk');

  await vi.advanceTimersByTimeAsync(3_600_000);

  expect(listRequests()).toEqual([
    'aa5590eb97000000000000000000000000000011',
    'aa5590eb96000000000000000000000000000010',
  ]);
});

it('requests a stalled JK stream once more', async () => {
  const { monitor, listRequests } = connectMonitor('jk');
  await vi.advanceTimersByTimeAsync(2000);
  monitor.mode = 'silent';

  await vi.advanceTimersByTimeAsync(29_000);

  expect(listRequests().map((request) => request.slice(8, 10))).toEqual(['97', '96', '96']);
});

it('retries after 5 s, 10 s and then every 30 s', async () => {
  const { transport } = connectMonitor('jbd', { mode: 'outOfRange' });

  await vi.advanceTimersByTimeAsync(80_000);

  expect(transport.attemptTimesMs).toEqual([0, 5000, 15_000, 45_000, 75_000]);
});

it('reports a device with no known reply as unsupported', async () => {
  const { onState } = connectMonitor('unsupported');

  await vi.advanceTimersByTimeAsync(6000);

  expect(onState.mock.calls).toEqual([['unsupported']]);
});
