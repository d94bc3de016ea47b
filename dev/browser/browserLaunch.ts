import { createIdGenerator } from '@/services/ids/ids.service';
import { createLocaleSource } from '@/services/locale/locale.service';
import type { Services } from '@/services/services.types';
import { createSettingsStorage } from '@/services/settings-storage/settingsStorage.service';
import { openSqlConnection } from '@/services/sql/sql.service';
import { createCommonControls, type DevControls } from '../controls/controls';
import { createDeviceControls } from '../controls/deviceControls';
import { FakeCameraPreview } from '../fakes/FakeCameraPreview';
import { createFakes, createFakeServices } from '../fakes/fakes';
import { configureScenario, seedScenario, type Scenario } from '../scenarios/scenario';
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from '../scenarios/scenarios';
import { createBrowserFileStore } from './browserFileStore';

const STATE_KEY = 'wattle.dev';
export const CONTROLS_READY_EVENT = 'wattle-controls-ready';

declare global {
  interface Window {
    devControls?: DevControls;
  }
}

/** What the fakes keep over a reload. */
type BrowserState = { scenarioName: ScenarioName; clockOffsetMs: number; ownsPro: boolean };

/** Returns the `scenario` parameter, and removes it so that a reload keeps the data. */
export function takeRequestedScenario(): ScenarioName | undefined {
  const parameter = new URLSearchParams(window.location.search).get('scenario');
  if (parameter === null) return undefined;
  const name = SCENARIO_NAMES.find((candidate) => candidate === parameter);
  if (!name)
    throw new Error(
      `Unknown scenario "${parameter}"; expected one of ${SCENARIO_NAMES.join(', ')}`,
    );
  window.history.replaceState(null, '', '/');
  return name;
}

export async function launchInBrowser(): Promise<Services> {
  const savedState: BrowserState | null = JSON.parse(localStorage.getItem(STATE_KEY) ?? 'null');
  const requestedName = takeRequestedScenario();
  const scenarioName = requestedName ?? savedState?.scenarioName ?? 'fresh-install';
  const scenario: Scenario = SCENARIOS[scenarioName];
  const storeAccount = { ownsPro: savedState?.ownsPro ?? false };
  const fakes = createFakes(
    'android',
    { openSqlConnection, settingsStorage: createSettingsStorage() },
    storeAccount,
  );

  if (savedState && !requestedName) fakes.clock.setTime(Date.now() + savedState.clockOffsetMs);
  else await seedScenario(fakes, scenario);
  configureScenario(fakes, scenario);

  function saveState(): void {
    const state: BrowserState = {
      scenarioName,
      clockOffsetMs: fakes.clock.getNowMs() - Date.now(),
      ...storeAccount,
    };
    localStorage.setItem(STATE_KEY, JSON.stringify(state));
  }
  saveState();
  window.addEventListener('pagehide', saveState);

  window.devControls = { ...createDeviceControls(fakes), ...createCommonControls(fakes) };
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));

  return {
    ...createFakeServices(fakes),
    backupFileStore: createBrowserFileStore(),
    CameraPreview: FakeCameraPreview,
    idGenerator: createIdGenerator(),
    localeSource: createLocaleSource(),
    ...scenario.services,
  };
}
