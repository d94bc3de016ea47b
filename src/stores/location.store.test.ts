import { expect, it } from 'vitest';
import { MARREE, WINDORAH } from '@dev/scenarios/campsites';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { openScenarioStores } from '@tests/support/scenarioStores';

it('does not let a slow fix replace a spot chosen in the meantime', async () => {
  const { stores, fakes } = await openScenarioStores(SCENARIOS.free);
  const { refreshGpsPosition, choosePosition } = stores.location.getState();
  fakes.locationSource.getFix = async () => {
    await choosePosition(MARREE);
    return { success: true, coordinates: WINDORAH };
  };

  await refreshGpsPosition();

  expect(stores.settings.getState().settings.position).toMatchObject({
    lat: MARREE.lat,
    source: 'manual',
  });
});
