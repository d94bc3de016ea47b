import { createSequence, sumBy } from '../math/numbers';
import type { BmsMessage } from './bms.types';
import { isReadingPlausible } from './bmsReading';
import { toDataView } from './frameBytes';

/** Offsets from the first byte of a measurement frame. Values are little-endian. */
type JkLayout = {
  cellCount: number;
  millivolts: number;
  milliamps: number;
  probes: number[];
  soc: number;
};

const JK02_24S: JkLayout = {
  cellCount: 24,
  millivolts: 118,
  milliamps: 126,
  probes: [130, 132],
  soc: 141,
};
const JK02_32S: JkLayout = {
  cellCount: 32,
  millivolts: 150,
  milliamps: 158,
  probes: [162, 164],
  soc: 173,
};

export const JK_CELLS_OFFSET = 6;
export const JK_ABSENT_PROBE_VALUE = -2000;
const ADDITIONAL_PROBE_OFFSETS = [256, 258];
const FIRST_32S_SOFTWARE_VERSION = 11;
const FIRST_ADDITIONAL_PROBE_SOFTWARE_VERSION = 14;
const MAX_CELL_SUM_ERROR = 0.05;

export function getJkLayout(softwareVersion: number): JkLayout {
  return softwareVersion >= FIRST_32S_SOFTWARE_VERSION ? JK02_32S : JK02_24S;
}

/** JK04 stores cell voltages as float32, and its software versions overlap those of JK02. */
function isJk04Frame(view: DataView): boolean {
  const firstCellVolts = view.getFloat32(JK_CELLS_OFFSET, true);
  return firstCellVolts >= 0.5 && firstCellVolts <= 5;
}

function readTemperaturesC(view: DataView, softwareVersion: number): number[] {
  const readProbe = (offset: number): number => view.getInt16(offset, true);
  const hasAdditionalProbes =
    softwareVersion >= FIRST_ADDITIONAL_PROBE_SOFTWARE_VERSION &&
    ADDITIONAL_PROBE_OFFSETS.some((offset) => readProbe(offset) !== 0);
  return [
    ...getJkLayout(softwareVersion).probes,
    ...(hasAdditionalProbes ? ADDITIONAL_PROBE_OFFSETS : []),
  ]
    .map(readProbe)
    .filter((decicelsius) => decicelsius !== JK_ABSENT_PROBE_VALUE)
    .map((decicelsius) => decicelsius / 10);
}

/** Parses a measurement frame; null when its values are implausible. */
export function parseJkMeasurements(frame: Uint8Array, softwareVersion: number): BmsMessage | null {
  const view = toDataView(frame);
  if (isJk04Frame(view)) return { kind: 'unsupportedLayout' };

  const layout = getJkLayout(softwareVersion);
  const packMillivolts = view.getUint32(layout.millivolts, true);
  const cellMillivolts = sumBy(createSequence(0, layout.cellCount - 1), (cellIndex) =>
    view.getUint16(JK_CELLS_OFFSET + 2 * cellIndex, true),
  );
  if (Math.abs(cellMillivolts - packMillivolts) > MAX_CELL_SUM_ERROR * packMillivolts) return null;

  const reading = {
    soc: frame[layout.soc],
    volts: packMillivolts / 1000,
    amps: view.getInt32(layout.milliamps, true) / 1000,
    temperaturesC: readTemperaturesC(view, softwareVersion),
  };
  return isReadingPlausible(reading) ? { kind: 'reading', ...reading } : null;
}
