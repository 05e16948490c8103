#!/usr/bin/env node
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { whyNotSynced } from './cloudNote.js';
import { signIn } from './login.js';
import { createSessionFile } from './session.js';
import { readSettings } from './settings.js';
import { usage } from './usage.js';
import { createWorkspace } from './workspace.js';

const { version } = createRequire(import.meta.url)('../package.json');
const print = (text) => process.stdout.write(`${text}\n`);

function report(state, { hasICloud }) {
  if (state.status !== 'synced') throw new Error(whyNotSynced(state, hasICloud));
  print('The to-dos on this computer are in step with iCloud.');
}

async function serve() {
  const workspace = createWorkspace(readSettings(process.env));
  // Loaded here, since the other commands would only wait for the SDK.
  (await import('./server.js')).serve(workspace, version);
}

async function login() {
  const settings = readSettings(process.env);
  if (!settings.iCloud) {
    throw new Error('Set ALARM_DO_ICLOUD_CONTAINER and ALARM_DO_ICLOUD_API_TOKEN first.');
  }
  const session = await signIn(settings.iCloud, (page) =>
    print(`Open this page on this computer, sign in, and choose "Keep me signed in":\n${page}`)
  );
  const workspace = createWorkspace(settings);
  await workspace.use(async ({ sync }) => {
    await createSessionFile(settings).write(session);
    print('Signed in.');
    report(await sync.run(), workspace);
  });
}

async function upload() {
  const workspace = createWorkspace(readSettings(process.env));
  await workspace.use(async ({ sync }) => {
    await sync.run();
    report(await sync.uploadToNewAccount(), workspace);
  });
}

const help = () => print(usage(fileURLToPath(import.meta.url), process.env));

const COMMANDS = new Map([
  ['', serve],
  ['login', login],
  ['upload', upload],
  ['help', help],
  ['--help', help],
  ['-h', help],
  ['--version', () => print(version)],
]);

try {
  const command = COMMANDS.get(process.argv.slice(2).join(' ').trim().toLowerCase());
  if (!command) throw new Error('Unknown command. See "alarm-do-helper --help".');
  await command();
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
