import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  encodeJbdBasicInfo,
  encodeJkDeviceInfo,
  encodeJkMeasurements,
} from '@dev/fakes/bms/frameEncoders';
import { createJbdDecoder } from './jbdDecoder';
import { createJkDecoder } from './jkDecoder';

const READING = { soc: 58, volts: 13.2, amps: -4.5, temperaturesC: [18.5, -3] };
const MESSAGE = { kind: 'reading', ...READING };

function createIdentifiedJkDecoder(softwareVersion) {
  const decoder = createJkDecoder();
  decoder.decodeNotification(encodeJkDeviceInfo(softwareVersion));
  return decoder;
}

describe.each([
  ['JBD', createJbdDecoder, encodeJbdBasicInfo(READING)],
  ['JK02_24S', () => createIdentifiedJkDecoder(10), encodeJkMeasurements(READING, 10)],
  ['JK02_32S', () => createIdentifiedJkDecoder(11), encodeJkMeasurements(READING, 11)],
])('the %s decoder', (_name, createDecoder, frame) => {
  function decodeNotifications(...notifications) {
    return notifications.flatMap(createDecoder().decodeNotification);
  }

  it('reassembles two frames from any fragmentation', () => {
    const stream = Uint8Array.of(...frame, ...frame);
    fc.assert(
      fc.property(fc.array(fc.nat(stream.length), { maxLength: 40 }), (cuts) => {
        const offsets = [0, ...cuts].sort((a, b) => a - b);
        expect(
          decodeNotifications(
            ...offsets.map((offset, index) => stream.slice(offset, offsets[index + 1])),
          ),
        ).toEqual([MESSAGE, MESSAGE]);
      }),
    );
  });

  it('drops a frame with any corrupted byte and reads the next', () => {
    fc.assert(
      fc.property(fc.nat(frame.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        expect(decodeNotifications(frame.with(index, frame[index] ^ mask), frame)).toEqual([
          MESSAGE,
        ]);
      }),
      { numRuns: 500 },
    );
  });

  it('reads the frame after a truncated one', () => {
    fc.assert(
      fc.property(fc.nat(frame.length - 1), (length) => {
        expect(decodeNotifications(frame.slice(0, length), frame)).toEqual([MESSAGE]);
      }),
    );
  });

  it('reads the frame after arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 5000, size: 'max' }), (noise) => {
        expect(decodeNotifications(noise, frame)).toEqual([MESSAGE]);
      }),
    );
  });
});

describe('JBD variants', () => {
  function decodeEdited(editFrame, extensionLength) {
    return createJbdDecoder().decodeNotification(
      encodeJbdBasicInfo(READING, editFrame, extensionLength),
    );
  }

  it.each([24, 31])('scales the current of a large pack that is flagged at offset %d', (offset) => {
    expect(decodeEdited((view) => view.setUint8(offset, 0x80), 1)[0].amps).toBe(-45);
  });

  it.each([0, 2431])('omits a probe that reads %d', (rawValue) => {
    expect(decodeEdited((view) => view.setUint16(27, rawValue))[0].temperaturesC).toEqual([-3]);
  });

  it.each([
    ['an error status', (view) => view.setUint8(2, 0x80)],
    ['zero voltage', (view) => view.setUint16(4, 0)],
    ['a charge of 101%', (view) => view.setUint8(23, 101)],
    ['more probes than bytes', (view) => view.setUint8(26, 9)],
  ])('drops a frame with %s', (_name, editFrame) => {
    expect(decodeEdited(editFrame)).toEqual([]);
  });
});

describe('JK variants', () => {
  function decodeEdited(softwareVersion, editFrame) {
    return createIdentifiedJkDecoder(softwareVersion).decodeNotification(
      encodeJkMeasurements(READING, softwareVersion, editFrame),
    );
  }

  it('omits an absent probe', () => {
    expect(decodeEdited(11, (view) => view.setInt16(162, -2000, true))[0].temperaturesC).toEqual([
      -3,
    ]);
  });

  it('drops a frame whose cells do not add up to the pack voltage', () => {
    expect(decodeEdited(11, (view) => view.setUint16(6, 0, true))).toEqual([]);
  });

  it('reports JK04 as unsupported', () => {
    expect(decodeEdited(3, (view) => view.setFloat32(6, 3.3, true))).toEqual([
      { kind: 'unsupportedLayout' },
    ]);
  });

  it('exposes no content of a device-info frame', () => {
    expect(createJkDecoder().decodeNotification(encodeJkDeviceInfo(11))).toEqual([
      { kind: 'deviceInfo' },
    ]);
  });
});
