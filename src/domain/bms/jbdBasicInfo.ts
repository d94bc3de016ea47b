import { createSequence } from '../math/numbers';
import type { BmsReading } from './bms.types';
import { isReadingPlausible } from './bmsReading';
import { toDataView } from './frameBytes';

/** Offsets from the first byte of a basic-info frame. Values are big-endian. */
export const JBD_OFFSETS = {
  command: 1,
  status: 2,
  payloadLength: 3,
  payload: 4,
  centivolts: 4,
  current: 6,
  cycleCount: 12,
  soc: 23,
  switches: 24,
  probeCount: 26,
  probes: 27,
  darenDeciamps: 49,
};

export const JBD_ZERO_CELSIUS_DECIKELVIN = 2731;
const ABSENT_PROBE_VALUES = [0, 2431];
const LARGE_PACK_FLAG = 0x80;

/** `body` is a frame without its checksum and terminator. */
function readAmps(body: Uint8Array, extensionOffset: number): number {
  const view = toDataView(body);
  const isDarenFirmware =
    body.length >= JBD_OFFSETS.darenDeciamps + 2 &&
    body.subarray(JBD_OFFSETS.current, JBD_OFFSETS.cycleCount).every((byte) => byte === 0xff);
  if (isDarenFirmware) return view.getInt16(JBD_OFFSETS.darenDeciamps) / 10;

  const flags = body[JBD_OFFSETS.switches] | (body[extensionOffset] ?? 0);
  return view.getInt16(JBD_OFFSETS.current) / (flags & LARGE_PACK_FLAG ? 10 : 100);
}

/** Parses a basic-info frame without its trailer; null when it is truncated or implausible. */
export function parseJbdBasicInfo(body: Uint8Array): BmsReading | null {
  if (body.length < JBD_OFFSETS.probes) return null;
  const extensionOffset = JBD_OFFSETS.probes + 2 * body[JBD_OFFSETS.probeCount];
  if (body.length < extensionOffset) return null;

  const view = toDataView(body);
  const reading = {
    soc: body[JBD_OFFSETS.soc],
    volts: view.getUint16(JBD_OFFSETS.centivolts) / 100,
    amps: readAmps(body, extensionOffset),
    temperaturesC: createSequence(JBD_OFFSETS.probes, extensionOffset - 2, 2)
      .map((offset) => view.getUint16(offset))
      .filter((decikelvin) => !ABSENT_PROBE_VALUES.includes(decikelvin))
      .map((decikelvin) => (decikelvin - JBD_ZERO_CELSIUS_DECIKELVIN) / 10),
  };
  return isReadingPlausible(reading) ? reading : null;
}
