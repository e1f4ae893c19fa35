import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Returns the command's standard output. */
export function runExpo(args: string[], workingDirectory = PROJECT_ROOT): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'divan-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
