import { screen } from '@testing-library/react-native';
import { fillFields, pressControls, renderApp } from '../support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

it('opens on a retry after the database could not be opened', async () => {
  const app = await renderApp('database-error');
  expect(screen.getByText('Wattle can’t open your data')).toBeOnTheScreen();

  app.storage.mode = 'ok';
  await pressControls('Try again');

  expect(screen.getByText('Birdsville')).toBeOnTheScreen();
});

it('returns to Today on a retry after a render error', async () => {
  await renderApp('render-error-in-ar');

  await pressControls('Compass', 'Line up with AR', 'Try again');

  expect(screen.getByText('Birdsville')).toBeOnTheScreen();
});

it('keeps a form open with its text when the save fails', async () => {
  const app = await renderApp('pro-empty');
  await pressControls(/Add a panel/);
  await fillFields({ Name: 'Blanket', 'Rated power': '200' });
  app.storage.mode = 'full';

  await pressControls('Save panel');

  expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blanket');
});

it('does not show notes as saved when the write fails', async () => {
  const app = await renderApp('pro-sample-data');
  await pressControls('Trips', /^Birdsville Track/, /^Marree/);
  app.storage.mode = 'full';

  await fillFields({ 'Campsite notes': 'Windy' });

  expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
  expect(screen.queryByText('Saved.')).toBeNull();
});

it('leaves a switch unchanged and reports it when the write fails', async () => {
  const app = await renderApp('pro-basic');
  app.storage.mode = 'full';

  await pressControls('Packed');

  expect(screen.getByRole('radio', { name: 'Out' })).toBeChecked();
  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
});
