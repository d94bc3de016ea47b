import { expect } from '@playwright/test';
import { test } from '../support/appPage';

test('a user plans a trip, takes notes and finishes it', async ({ app }) => {
  await app.loadScenario('pro-basic');
  await app.openTab('Trips');
  await app.pressControls('Plan a trip');
  await app.fillFields({ 'Trip name': 'Nullarbor' });
  await app.pressControls('Create trip', 'Add a stop', 'Birdsville', 'Increase Leave', 'Save stop');

  await app.pressControls('Add a stop');
  await app.fillFields({ Name: 'Eucla', Coordinates: '31°40.6′S 128°53.0′E' });
  await app.pressControls('Save stop');
  await app.expectText(/Best .* Eucla time/);

  await app.pressControls('Start trip', /Birdsville.*Here now/);
  await app.fillFields({ 'Campsite notes': 'Shade after 3 pm.' });
  await app.expectText('Saved.');
  await app.pressControls('Back', /Finish trip/);
  await expect(app.page.getByRole('textbox', { name: 'Your review' })).toHaveValue(
    /Birdsville, 1 Jul – 3 Jul\nShade after 3 pm\./,
  );

  await app.pressControls('Done');
  await app.expectText('Archive · 1 trip');
});
