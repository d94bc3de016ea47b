import type { IdGenerator } from '@/services/ids/ids.types';

/** Sample records use the serial numbers below this one. */
const FIRST_GENERATED_SERIAL = 1_000_000;

export function createSerialId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

export function createSequentialIdGenerator(): IdGenerator {
  let serial = FIRST_GENERATED_SERIAL;
  return {
    generateId() {
      serial += 1;
      return createSerialId(serial);
    },
  };
}
