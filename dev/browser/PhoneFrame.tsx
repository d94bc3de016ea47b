import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import type { DevControls } from '../controls/controls';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenarios';
import { CONTROLS_READY_EVENT, takeRequestedScenario } from './browserLaunch';

function getAppUrl(scenarioName: ScenarioName | undefined): string {
  return scenarioName ? `/?scenario=${scenarioName}` : '/?framed';
}

/** Runs the app in an iframe, so that its window, sheets and toasts are phone-sized. */
export function PhoneFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(() => getAppUrl(takeRequestedScenario()));
  const [controls, setControls] = useState<DevControls>({});
  const [status, setStatus] = useState('Scenarios replace the stored data.');

  useEffect(() => {
    function readControls(): void {
      const appWindow = frameRef.current?.contentWindow;
      const scenarioActions = SCENARIO_NAMES.map((name) => [
        name,
        () => appWindow?.location.replace(getAppUrl(name)),
      ]);
      setControls({ Scenario: Object.fromEntries(scenarioActions), ...appWindow?.devControls });
    }
    window.addEventListener(CONTROLS_READY_EVENT, readControls);
    return () => window.removeEventListener(CONTROLS_READY_EVENT, readControls);
  }, []);

  async function runAction(group: string, label: string): Promise<void> {
    setStatus(`${group}: ${label}…`);
    await controls[group][label]();
    setStatus(`${group}: ${label} ✓`);
  }

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Wattle" src={initialUrl} style={styles.phone} />
      <aside style={styles.controls}>
        <h1 style={styles.title}>Wattle dev controls</h1>
        <output>{status}</output>
        {Object.entries(controls).map(([group, actions]) => (
          <fieldset key={group} style={styles.group}>
            <legend style={styles.legend}>{group}</legend>
            {Object.keys(actions).map((label) => (
              <button key={label} onClick={() => runAction(group, label)} style={styles.button}>
                {label}
              </button>
            ))}
          </fieldset>
        ))}
      </aside>
    </div>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    background: '#DDD9CC',
    color: '#1C1C1E',
    font: '13px system-ui',
  },
  phone: {
    flex: 'none',
    width: 390,
    height: 'min(844px, 100%)',
    border: 0,
    borderRadius: 32,
    boxShadow: '0 12px 40px #0003',
  },
  controls: { maxWidth: 640, maxHeight: '100%', overflowY: 'auto' },
  title: { margin: '0 0 4px', fontSize: 20 },
  group: { display: 'flex', flexWrap: 'wrap', gap: 4, margin: '8px 0 0', padding: 0, border: 0 },
  legend: { padding: '0 0 3px', fontWeight: 700 },
  button: {
    padding: '4px 10px',
    border: 0,
    borderRadius: 8,
    background: '#FFFDF7',
    color: 'inherit',
    font: 'inherit',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
