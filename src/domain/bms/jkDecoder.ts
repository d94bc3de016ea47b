import type { BmsDecoder, BmsMessage } from './bms.types';
import { sumBytes } from './frameBytes';
import { parseJkMeasurements } from './jkMeasurements';

export const JK_FRAME_LENGTH = 300;
export const JK_FRAME_HEADER = 0x55aaeb90;
export const JK_FRAME_TYPES = { measurements: 0x02, deviceInfo: 0x03 };
export const JK_OFFSETS = {
  frameType: 4,
  softwareVersion: 30,
  softwareVersionEnd: 38,
  checksum: 299,
};

const HEADER_BYTES = [0x55, 0xaa, 0xeb, 0x90];
const REQUEST_LENGTH = 20;

function createRequest(command: number): Uint8Array {
  const request = new Uint8Array(REQUEST_LENGTH);
  request.set([0xaa, 0x55, 0x90, 0xeb, command]);
  request[REQUEST_LENGTH - 1] = sumBytes(request);
  return request;
}

export const JK_DEVICE_INFO_REQUEST = createRequest(0x97);
export const JK_START_STREAM_REQUEST = createRequest(0x96);

export function getJkChecksum(frame: Uint8Array): number {
  return sumBytes(frame.subarray(0, JK_OFFSETS.checksum)) % 256;
}

/** Returns the major version; 0 when the field is not numeric. */
function readSoftwareVersion(frame: Uint8Array): number {
  const versionBytes = frame.subarray(JK_OFFSETS.softwareVersion, JK_OFFSETS.softwareVersionEnd);
  return Number(/\d+/.exec(String.fromCharCode(...versionBytes))?.[0] ?? 0);
}

export function createJkDecoder(): BmsDecoder {
  /** The bytes of the unfinished frame; empty between frames. */
  let frameBytes: number[] = [];
  let lastFourBytes = 0;
  /** Selects the layout, so measurements are dropped until device info has arrived. */
  let softwareVersion: number | null = null;

  function decodeFrame(frame: Uint8Array): BmsMessage | null {
    if (frame[JK_OFFSETS.checksum] !== getJkChecksum(frame)) return null;
    const frameType = frame[JK_OFFSETS.frameType];
    if (frameType === JK_FRAME_TYPES.deviceInfo) {
      softwareVersion = readSoftwareVersion(frame);
      return { kind: 'deviceInfo' };
    }
    if (frameType !== JK_FRAME_TYPES.measurements || softwareVersion === null) return null;
    return parseJkMeasurements(frame, softwareVersion);
  }

  function decodeNotification(bytes: Uint8Array): BmsMessage[] {
    const messages: BmsMessage[] = [];
    for (const byte of bytes) {
      lastFourBytes = ((lastFourBytes << 8) | byte) >>> 0;
      // A header restarts an unfinished frame: 1 spliced frame in 256 would pass the checksum.
      if (lastFourBytes === JK_FRAME_HEADER) frameBytes = [...HEADER_BYTES];
      else if (frameBytes.length > 0) frameBytes.push(byte);

      if (frameBytes.length < JK_FRAME_LENGTH) continue;
      const message = decodeFrame(Uint8Array.from(frameBytes));
      if (message) messages.push(message);
      frameBytes = [];
    }
    return messages;
  }

  return { decodeNotification };
}
