/** Runs the Expo CLI in client/, with no telemetry and no need for a connection. */
import { spawnSync } from 'node:child_process';

const { status } = spawnSync('npx', ['expo', ...process.argv.slice(2)], {
  cwd: new URL('../client', import.meta.url),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  shell: process.platform === 'win32',
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
