import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Runs a binary of `node_modules` offline, and returns its output. */
export function runExpoCommand(commandLine: string[], cwd = process.cwd()) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  };
  return execFileSync('npx', ['--no', '--', ...commandLine], { cwd, env, encoding: 'utf8' });
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'wattle-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
