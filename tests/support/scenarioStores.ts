import { createFakes, createFakeServices } from '@dev/fakes/fakes';
import { configureScenario, seedScenario, type Scenario } from '@dev/scenarios/scenario';
import type { SensorPlatform } from '@/domain/orientation/attitude';
import { openStores } from '@/stores/stores';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';

export async function installScenario(scenario: Scenario, platform: SensorPlatform = 'android') {
  const fakes = createFakes(platform, createMemoryStorage());
  await seedScenario(fakes, scenario);
  configureScenario(fakes, scenario);
  return { fakes, services: { ...createFakeServices(fakes), ...scenario.services } };
}

/** Opens the real stores and database over fakes, without rendering. */
export async function openScenarioStores(scenario: Scenario) {
  const { fakes, services } = await installScenario(scenario);
  return { fakes, stores: await openStores(services), reopenStores: () => openStores(services) };
}
