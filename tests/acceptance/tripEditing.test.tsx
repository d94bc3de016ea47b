import { act, fireEvent, screen } from '@testing-library/react-native';
import { BIRDSVILLE_TRACK } from '@dev/scenarios/sampleTrips';
import { fillFields, getMetricText, pressControls, renderApp } from '../support/renderApp';

async function openSampleTrip() {
  const app = await renderApp('pro-sample-data');
  await pressControls('Trips', /^Birdsville Track/);
  return app;
}

it('starts a new stop on the previous departure', async () => {
  await openSampleTrip();

  await pressControls('Add a stop');

  expect(getMetricText('Arrive')).toBe('Tue 20 Jul');
});

it('keeps coordinates that are typed while a fix is pending', async () => {
  const app = await openSampleTrip();
  let resolveFix;
  app.locationSource.getFix = () => new Promise((resolve) => (resolveFix = resolve));
  await pressControls('Add a stop', 'Here');

  await fillFields({ Coordinates: '-30.5, 138.4' });
  await act(async () => resolveFix({ success: true, coordinates: { lat: -25.9, lon: 139.35 } }));

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('-30.5, 138.4');
});

it('refuses an arrival that overlaps the previous stop', async () => {
  await openSampleTrip();

  await pressControls(/^Marree/, 'Edit stop', 'Decrease Arrive', 'Save stop');

  expect(screen.getByRole('alert')).toHaveTextContent('You’re at Clayton until 18 Jul.');
});

it('refuses a departure picked before the arrival', async () => {
  await openSampleTrip();
  await pressControls(/^Marree/, 'Edit stop', /^Leave:/);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 6, 17));
  await pressControls('Save stop');

  expect(screen.getByRole('alert')).toHaveTextContent('You can’t leave before you arrive.');
});

it('moves the later stops for a longer stay', async () => {
  await openSampleTrip();

  await pressControls(
    /^Clayton/,
    'Edit stop',
    'Increase Leave',
    'Move the later stops',
    'Save stop',
    'Back',
  );

  expect(screen.getByText('19 Jul – 21 Jul')).toBeOnTheScreen();
});

it('returns to the trip after a stop is removed', async () => {
  await openSampleTrip();

  await pressControls(/^Marree/, 'Edit stop', 'Delete Marree', 'Delete');

  expect(screen.getByText('Clayton')).toBeOnTheScreen();
  expect(screen.queryByText('Marree')).toBeNull();
});

it('reorders stops', async () => {
  await openSampleTrip();

  await pressControls(/Reorder stops/, 'Move Marree earlier', 'Close', 'Back');

  expect(screen.getByText('Birdsville → Mungerannie → Marree → Clayton')).toBeOnTheScreen();
});

it('saves notes as they are typed', async () => {
  const app = await openSampleTrip();
  await pressControls(/^Marree/);
  await fillFields({ 'Campsite notes': "Don't camp by the pub" });

  await app.restartApp();
  await pressControls('Trips', /^Birdsville Track/);

  expect(screen.getByText("Don't camp by the pub")).toBeOnTheScreen();
});

it('shows the notes of an earlier stop at the same campsite', async () => {
  await openSampleTrip();

  await pressControls(/Here now/);

  expect(screen.getByText(/The town common has no shade/)).toBeOnTheScreen();
});

it('opens a review drawn from the notes and the recorded energy on finishing', async () => {
  await openSampleTrip();

  await pressControls(/Finish trip/);

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(
    /Gums shade the river side after 3 pm.\s1,001\sWh into the battery/,
  );
});

it('archives a finished trip', async () => {
  await openSampleTrip();

  await pressControls(/Finish trip/, 'Done');

  expect(screen.getByText('Archive · 2 trips')).toBeOnTheScreen();
});

it('deletes a trip after a confirmation', async () => {
  await openSampleTrip();

  await pressControls('Delete Birdsville Track', 'Delete');

  expect(screen.getByText('Channel Country')).toBeOnTheScreen();
  expect(screen.queryByText('Birdsville Track')).toBeNull();
});

it('names the first stop where the battery falls too low', async () => {
  await renderApp('pro-shortfall', { trips: [BIRDSVILLE_TRACK] });

  await pressControls('Trips', /^Birdsville Track/);

  expect(screen.getByRole('alert')).toHaveTextContent('Battery may fall to 0% at Mungerannie');
});
