import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDirectory, runExpoCommand } from './expoCommand';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  runExpoCommand([
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  function getBundlePath() {
    const { fileMetadata } = JSON.parse(
      readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'),
    );
    return join(outputDirectory, fileMetadata[platform].bundle);
  }

  it('holds the app and no file of dev/', () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath()}.map`, 'utf8'));

    expect(sources).toContain('/src/App.tsx');
    expect(sources.filter((source) => /^\/(dev|tests)\//.test(source))).toEqual([]);
  });

  it('is at most 5 MB of bytecode', () => {
    const { size } = statSync(getBundlePath());
    console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB`);

    expect(getBundlePath()).toMatch(/\.hbc$/);
    expect(size).toBeLessThanOrEqual(5_000_000);
  });
});
