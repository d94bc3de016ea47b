import type { BmsReading } from '@/domain/bms/bms.types';
import { concatBytes, toDataView } from '@/domain/bms/frameBytes';
import { JBD_OFFSETS, JBD_ZERO_CELSIUS_DECIKELVIN } from '@/domain/bms/jbdBasicInfo';
import { getJbdChecksum } from '@/domain/bms/jbdDecoder';
import {
  getJkChecksum,
  JK_FRAME_HEADER,
  JK_FRAME_LENGTH,
  JK_FRAME_TYPES,
  JK_OFFSETS,
} from '@/domain/bms/jkDecoder';
import { getJkLayout, JK_ABSENT_PROBE_VALUE, JK_CELLS_OFFSET } from '@/domain/bms/jkMeasurements';

const JK_CELL_COUNT = 4;

/** Changes a frame's fields before its checksum is computed. */
type EditFrame = (view: DataView) => void;

export function encodeJbdBasicInfo(
  { soc, volts, amps, temperaturesC }: BmsReading,
  editFrame?: EditFrame,
  extensionLength = 0,
): Uint8Array {
  const body = new Uint8Array(JBD_OFFSETS.probes + 2 * temperaturesC.length + extensionLength);
  const view = toDataView(body);
  body.set([0xdd, 0x03, 0x00, body.length - JBD_OFFSETS.payload]);
  view.setUint16(JBD_OFFSETS.centivolts, Math.round(volts * 100));
  view.setInt16(JBD_OFFSETS.current, Math.round(amps * 100));
  view.setUint8(JBD_OFFSETS.soc, soc);
  view.setUint8(JBD_OFFSETS.probeCount, temperaturesC.length);
  temperaturesC.forEach((tempC, index) => {
    view.setUint16(
      JBD_OFFSETS.probes + 2 * index,
      Math.round(tempC * 10) + JBD_ZERO_CELSIUS_DECIKELVIN,
    );
  });
  editFrame?.(view);
  const checksum = getJbdChecksum(body);
  return concatBytes(body, Uint8Array.of(checksum >> 8, checksum, 0x77));
}

function encodeJkFrame(frameType: number, editFrame: EditFrame): Uint8Array {
  const frame = new Uint8Array(JK_FRAME_LENGTH);
  const view = toDataView(frame);
  view.setUint32(0, JK_FRAME_HEADER);
  view.setUint8(JK_OFFSETS.frameType, frameType);
  editFrame(view);
  view.setUint8(JK_OFFSETS.checksum, getJkChecksum(frame));
  return frame;
}

export function encodeJkDeviceInfo(softwareVersion: number): Uint8Array {
  return encodeJkFrame(JK_FRAME_TYPES.deviceInfo, (view) => {
    [...`${softwareVersion}.26`].forEach((character, index) => {
      view.setUint8(JK_OFFSETS.softwareVersion + index, character.charCodeAt(0));
    });
  });
}

export function encodeJkMeasurements(
  { soc, volts, amps, temperaturesC }: BmsReading,
  softwareVersion: number,
  editFrame?: EditFrame,
): Uint8Array {
  const layout = getJkLayout(softwareVersion);
  return encodeJkFrame(JK_FRAME_TYPES.measurements, (view) => {
    for (let cellIndex = 0; cellIndex < JK_CELL_COUNT; cellIndex += 1) {
      view.setUint16(JK_CELLS_OFFSET + 2 * cellIndex, (volts * 1000) / JK_CELL_COUNT, true);
    }
    view.setUint32(layout.millivolts, Math.round(volts * 1000), true);
    view.setInt32(layout.milliamps, Math.round(amps * 1000), true);
    view.setUint8(layout.soc, soc);
    layout.probes.forEach((offset, index) => {
      const tempC = temperaturesC.at(index);
      view.setInt16(
        offset,
        tempC === undefined ? JK_ABSENT_PROBE_VALUE : Math.round(tempC * 10),
        true,
      );
    });
    editFrame?.(view);
  });
}
