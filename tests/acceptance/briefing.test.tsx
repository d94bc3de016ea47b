import { act, screen } from '@testing-library/react-native';
import { MS_PER_DAY } from '@/domain/time/timeRange';
import { getMetricText, pressControls, renderApp } from '../support/renderApp';

function getPendingTimes({ notificationScheduler }) {
  return notificationScheduler.pendingBriefings.map(({ timeMs }) =>
    new Date(timeMs).toISOString().slice(0, 16),
  );
}

it('has one briefing pending 60 min before tomorrow’s sunrise', async () => {
  const app = await renderApp('briefing');

  await app.returnAfter(0);

  // Sunrise on 2 July is at 07:30 AEST, which is 21:30 UTC on 1 July.
  expect(getPendingTimes(app)).toEqual(['2027-07-01T20:30']);
});

it('has no window times for a free user', async () => {
  const { notificationScheduler } = await renderApp('briefing');

  expect(notificationScheduler.pendingBriefings[0].body).toBe(
    'Clear today. The sun peaks at 556 W/m².',
  );
});

it('adds the best window with Pro', async () => {
  const { notificationScheduler } = await renderApp('pro-basic', {
    settings: { proUnlocked: true, briefingOn: true },
  });

  expect(notificationScheduler.pendingBriefings[0].body).toMatch(
    /Best window 11:15\sam – 2:15\spm/,
  );
});

it('schedules the next briefing on each foreground', async () => {
  const app = await renderApp('briefing');

  await app.returnAfter(MS_PER_DAY);

  expect(getPendingTimes(app)).toEqual(['2027-07-02T20:30']);
});

it('keeps this morning’s briefing when the app opens at 1 am', async () => {
  const app = await renderApp('briefing', { time: '2027-07-02T01:00:00+10:00' });

  expect(getPendingTimes(app)).toEqual(['2027-07-01T20:30']);
});

it('moves the briefing when the offset changes', async () => {
  const app = await renderApp('briefing');

  await pressControls('Settings', 'Increase Time before sunrise');

  expect(getPendingTimes(app)).toEqual(['2027-07-01T20:15']);
  expect(screen.getByText('Arrives tomorrow at 6:15 am')).toBeOnTheScreen();
});

it('cancels the briefing when it is turned off', async () => {
  const app = await renderApp('briefing');

  await pressControls('Settings', 'Morning briefing');

  expect(getPendingTimes(app)).toEqual([]);
});

it('opens Today when the briefing is tapped', async () => {
  const app = await renderApp('briefing');
  await pressControls('Settings');

  await act(async () => app.notificationScheduler.tapBriefing());

  expect(getMetricText('Efficiency')).toBe('97 %');
});
