import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 26_000;
const ATTACK_SECONDS = 0.004;

/** Returns a sine note with a short attack and a decay to silence, so that it does not click. */
function synthesizeNote(frequencyHz: number, durationSeconds: number): number[] {
  return Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, seconds / ATTACK_SECONDS) * (1 - seconds / durationSeconds);
    return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

function encodeChunk(id: string, ...contents: Buffer[]): Buffer {
  const content = Buffer.concat(contents);
  const length = Buffer.alloc(4);
  length.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(id), length, content]);
}

/** Encodes mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(8 * BYTES_PER_SAMPLE, 14);
  const data = Buffer.from(Int16Array.from(samples).buffer);
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', format),
    encodeChunk('data', data),
  );
}

const pulseSamples = synthesizeNote(880, 0.07);
const lockSamples = [
  ...synthesizeNote(1047, 0.11),
  ...synthesizeNote(1319, 0.11),
  ...synthesizeNote(1568, 0.4),
];

writeFileSync(`${OUTPUT_DIRECTORY}/pulse.wav`, encodeWav(pulseSamples));
writeFileSync(`${OUTPUT_DIRECTORY}/lock.wav`, encodeWav(lockSamples));
