import type { BmsReading, BmsSample } from './bms.types';

/** Monitors sometimes send a zero voltage or an impossible charge with a valid checksum. */
export function isReadingPlausible({ volts, soc }: BmsReading): boolean {
  return volts > 0 && soc <= 100;
}

/** Probes are unlabelled, so the sample takes the highest temperature. */
export function toBmsSample(reading: BmsReading, batteryId: string, timeMs: number): BmsSample {
  const { soc, volts, amps, temperaturesC } = reading;
  const tempC = temperaturesC.length > 0 ? Math.max(...temperaturesC) : null;
  return { batteryId, timeMs, soc, volts, amps, tempC };
}
