import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeCameraPreview } from '@dev/fakes/FakeCameraPreview';
import type { Scenario } from '@dev/scenarios/scenario';
import { SCENARIOS, type ScenarioName } from '@dev/scenarios/scenarios';
import { App } from '@/App';
import { installScenario } from './scenarioStores';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app over fakes, in the state of a dev scenario. */
export async function renderApp(name: ScenarioName, overrides: Scenario = {}) {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const scenario: Scenario = { ...SCENARIOS[name], ...overrides };
  const { fakes, services } = await installScenario(scenario, platform);

  async function launchApp() {
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App services={{ ...services, CameraPreview: FakeCameraPreview, ...scenario.services }} />
      </SafeAreaProvider>,
    );
    await advanceTime(0);
  }

  async function setForeground(isForeground: boolean) {
    act(() => fakes.appLifecycle.setForeground(isForeground));
    await advanceTime(0);
  }

  await launchApp();
  return {
    ...fakes,
    setForeground,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
    /** Sends the app to the background, and returns to it `durationMs` later. */
    async returnAfter(durationMs: number) {
      await setForeground(false);
      fakes.clock.setTime(fakes.clock.getNowMs() + durationMs);
      await setForeground(true);
    },
    /** Runs the app's own timers without animation frames, for long durations. */
    async fastForward(durationMs: number) {
      await act(() => fakes.clock.fastForward(durationMs, fakes.storage.waitForIdle));
    },
  };
}

/** Presses each control in turn. Of several with one name, the last is the frontmost. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const controls = await screen.findAllByRole(/^(button|radio|switch|checkbox|tab)$/, { name });
    fireEvent.press(controls[controls.length - 1]);
    await advanceTime(0);
  }
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
}

/** Returns the text of the metric with `label`, such as "136 W". */
export function getMetricText(label: string): string {
  const { props } = screen.getByLabelText(new RegExp(`^${label}: `));
  return (props['aria-label'] ?? props.accessibilityLabel)
    .slice(label.length + 2)
    .replace(/\s/g, ' ');
}

export function getMetricValue(label: string): number {
  return parseFloat(getMetricText(label).replace(',', '').replace('−', '-'));
}
