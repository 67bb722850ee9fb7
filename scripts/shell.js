import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Expo would otherwise call its own servers, which nothing here needs.
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Set-up talks on standard error, so that a command's own output can be piped. */
export const TO_STDERR = ['ignore', 2, 2];

/** Runs a program to its end, and returns whether it succeeded. */
export function succeeds(command, args, { env, ...options } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // On Windows npm and npx are batch files, which only a shell can start.
    shell: process.platform === 'win32',
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
  return status === 0;
}

/** Runs a program to its end, and exits if it fails. */
export function run(command, args, options) {
  if (succeeds(command, args, options)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}
