/** Runs the Expo CLI in client/, with no telemetry and no need for a connection. */
import { spawnSync } from 'node:child_process';

const args = process.argv.slice(2);
// Only an iOS project is signed, yet its plugin warns on every command that has no team.
const team = ['run:ios', 'prebuild'].includes(args[0]) ? {} : { ALARM_DO_APPLE_TEAM: 'UNSIGNED' };

const { status } = spawnSync('npx', ['expo', ...args], {
  cwd: new URL('../client', import.meta.url),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...team, ...process.env },
  shell: process.platform === 'win32',
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
