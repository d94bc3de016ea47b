/** `amps` is positive while the battery charges. */
export type BmsReading = { soc: number; volts: number; amps: number; temperaturesC: number[] };

export type BmsMessage =
  | ({ kind: 'reading' } & BmsReading)
  /** A JK device-info frame. Its content includes passcodes, so none of it is exposed. */
  | { kind: 'deviceInfo' }
  /** A valid frame in a layout that has no current or state of charge. */
  | { kind: 'unsupportedLayout' };

export type BmsDecoder = {
  /** Consumes one Bluetooth notification and returns the messages that it completes. */
  decodeNotification: (bytes: Uint8Array) => BmsMessage[];
};

export type BmsSample = {
  batteryId: string;
  timeMs: number;
  soc: number;
  volts: number;
  amps: number;
  tempC: number | null;
};
