import type { BmsDecoder, BmsMessage } from './bms.types';
import { concatBytes, sumBytes, toDataView } from './frameBytes';
import { JBD_OFFSETS, parseJbdBasicInfo } from './jbdBasicInfo';

export const JBD_BASIC_INFO_REQUEST = Uint8Array.of(0xdd, 0xa5, 0x03, 0x00, 0xff, 0xfd, 0x77);

const START_BYTE = 0xdd;
const END_BYTE = 0x77;
const BASIC_INFO_COMMAND = 0x03;
/** A 16-bit checksum and the end byte. */
const TRAILER_LENGTH = 3;
const MAX_FRAME_LENGTH = JBD_OFFSETS.payload + 0xff + TRAILER_LENGTH;

/** Returns the negated 16-bit sum from the status byte to the end of the payload. */
export function getJbdChecksum(body: Uint8Array): number {
  return -sumBytes(body.subarray(JBD_OFFSETS.status)) & 0xffff;
}

/**
 * Returns the first complete frame with a valid trailer. Payloads can contain the start and end
 * bytes, so every start byte is a candidate and the length field locates its end.
 */
function findFrame(buffer: Uint8Array): { body: Uint8Array; endIndex: number } | null {
  for (
    let index = buffer.indexOf(START_BYTE);
    index !== -1;
    index = buffer.indexOf(START_BYTE, index + 1)
  ) {
    if (index + JBD_OFFSETS.payload > buffer.length) return null;
    const trailerIndex = index + JBD_OFFSETS.payload + buffer[index + JBD_OFFSETS.payloadLength];
    const endIndex = trailerIndex + TRAILER_LENGTH;
    if (buffer[endIndex - 1] !== END_BYTE) continue;
    const body = buffer.subarray(index, trailerIndex);
    if (toDataView(buffer).getUint16(trailerIndex) === getJbdChecksum(body))
      return { body, endIndex };
  }
  return null;
}

export function createJbdDecoder(): BmsDecoder {
  let buffer: Uint8Array = new Uint8Array();

  function decodeNotification(bytes: Uint8Array): BmsMessage[] {
    const messages: BmsMessage[] = [];
    buffer = concatBytes(buffer, bytes);
    for (let frame = findFrame(buffer); frame !== null; frame = findFrame(buffer)) {
      const { body, endIndex } = frame;
      const isBasicInfo =
        body[JBD_OFFSETS.command] === BASIC_INFO_COMMAND && body[JBD_OFFSETS.status] === 0;
      const reading = isBasicInfo ? parseJbdBasicInfo(body) : null;
      if (reading) messages.push({ kind: 'reading', ...reading });
      buffer = buffer.subarray(endIndex);
    }
    buffer = buffer.slice(-MAX_FRAME_LENGTH);
    return messages;
  }

  return { decodeNotification };
}
