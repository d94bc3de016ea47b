import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services.types';
import { createCommonControls, type DevControls } from '../controls/controls';
import { createFakes, createFakeServices, type Fakes } from '../fakes/fakes';
import { configureScenario, seedScenario, type Scenario } from '../scenarios/scenario';
import { SCENARIO_NAMES, SCENARIOS } from '../scenarios/scenarios';

const deviceServices = createDeviceServices();
const storeAccount = { ownsPro: false };

type Launch = { id: string; fakes: Fakes; services: Services };

/** Fakes weather, billing and Bluetooth. A scenario also fakes the position and the time zone. */
function createLaunch(fakes: Fakes, scenario?: Scenario): Launch {
  const { bmsLink, entitlements, weatherSource, locationSource } = createFakeServices(fakes);
  if (scenario) configureScenario(fakes, scenario);
  else fakes.clock.tz = deviceServices.clock.getTimeZone();
  return {
    id: deviceServices.idGenerator.generateId(),
    fakes,
    services: {
      ...deviceServices,
      bmsLink,
      entitlements,
      weatherSource,
      clock: fakes.clock,
      openSqlConnection: fakes.storage.openSqlConnection,
      ...(scenario && { locationSource, ...scenario.services }),
    },
  };
}

function createPhoneFakes(): Fakes {
  return createFakes(deviceServices.motionSource.platform, deviceServices, storeAccount);
}

async function launchScenario(scenario: Scenario): Promise<Launch> {
  const fakes = createPhoneFakes();
  await seedScenario(fakes, scenario);
  return createLaunch(fakes, scenario);
}

function launchWithRealRadio(): Launch {
  const launch = createLaunch(createPhoneFakes());
  return { ...launch, services: { ...launch.services, bmsLink: deviceServices.bmsLink } };
}

/** The dev entry on a phone. Scenarios and controls are in Expo's dev menu. */
export default function PhoneRoot(): ReactElement {
  const [launch, setLaunch] = useState<Launch | null>(() => createLaunch(createPhoneFakes()));

  useEffect(() => {
    if (!launch) return;
    async function loadScenario(scenario: Scenario): Promise<void> {
      setLaunch(null);
      await launch?.fakes.storage.waitForIdle();
      setLaunch(await launchScenario(scenario));
    }
    const controls: DevControls = {
      Radio: {
        real: () => setLaunch(launchWithRealRadio()),
        fake: () => setLaunch(createLaunch(createPhoneFakes())),
      },
      ...createCommonControls(launch.fakes),
      'Erase data and load': Object.fromEntries(
        SCENARIO_NAMES.map((name) => [name, () => loadScenario(SCENARIOS[name])]),
      ),
    };
    registerDevMenuItems(
      Object.entries(controls).flatMap(([group, actions]) =>
        Object.entries(actions).map(([label, callback]) => ({
          name: `${group}: ${label}`,
          callback,
        })),
      ),
    );
  }, [launch]);

  return (
    <SafeAreaProvider>
      {launch && <App key={launch.id} services={launch.services} />}
    </SafeAreaProvider>
  );
}
