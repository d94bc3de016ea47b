import { screen } from '@testing-library/react-native';
import { MARREE, WINDORAH } from '@dev/scenarios/campsites';
import { fillFields, pressControls, renderApp } from '../support/renderApp';

const WITH_MARREE = { otherSpots: [MARREE] };

it('saves the current position under a name', async () => {
  const app = await renderApp('free');
  app.locationSource.coordinates = WINDORAH;
  await app.returnAfter(0);

  await pressControls('Change spot: Current location', /Save this spot/);
  await fillFields({ Name: 'Cooper’s "Creek"' });
  await pressControls('Save spot', 'Back');

  expect(screen.getByLabelText('Change spot: Cooper’s "Creek"')).toBeOnTheScreen();
});

it('keeps a spot chosen by hand on the next foreground', async () => {
  const app = await renderApp('free', WITH_MARREE);

  await pressControls(/^Change spot/, /^Marree/);
  await app.returnAfter(0);

  expect(screen.getByLabelText('Change spot: Marree')).toBeOnTheScreen();
});

it('returns to GPS from a spot chosen by hand', async () => {
  await renderApp('free', WITH_MARREE);

  await pressControls(/^Change spot/, /^Marree/, /^Change spot/, 'Use my location', 'Back');

  expect(screen.getByLabelText('Change spot: Birdsville')).toBeOnTheScreen();
});

it('renames a spot', async () => {
  await renderApp('free', WITH_MARREE);

  await pressControls(/^Change spot/, 'Edit Marree');
  await fillFields({ Name: 'Marree pub' });
  await pressControls('Save spot');

  expect(screen.getByText('Marree pub')).toBeOnTheScreen();
});

it('keeps a chosen time zone when the coordinates are corrected', async () => {
  await renderApp('free', WITH_MARREE);

  await pressControls(/^Change spot/, 'Edit Marree');
  await fillFields({ 'Time zone': 'gmt +10', Coordinates: '-29.65, 138.07' });

  expect(screen.getByText('UTC+10')).toBeOnTheScreen();
});

it('deletes a spot after a confirmation', async () => {
  await renderApp('free', WITH_MARREE);

  await pressControls(/^Change spot/, 'Edit Marree', 'Delete Marree', 'Delete');

  expect(screen.getAllByLabelText(/^Edit /)).toHaveLength(1);
});

it('keeps the last spot and offers another when there is no fix', async () => {
  const app = await renderApp('free');
  app.locationSource.mode = 'noFix';

  await app.returnAfter(0);

  expect(screen.getByText('388')).toBeOnTheScreen();
  expect(screen.getByText('Choose a spot')).toBeOnTheScreen();
});
