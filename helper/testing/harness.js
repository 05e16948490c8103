import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { createCloudStore } from '../../core/sync/cloudStore.js';
import { createSessionFile } from '../session.js';
import { readSettings } from '../settings.js';
import { createWebDatabase } from '../webServices.js';
import { startMockCloudKit } from './mockCloudKit.js';

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** `t` is a test's context, or anything else with after(cleanUp). */
export function makeFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'alarm-do-'));
  t.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function startCloud(t) {
  const mock = await startMockCloudKit();
  t.after(mock.close);
  return mock;
}

/** The settings of a helper that is signed in to the mock. */
export async function signedInEnv(t, mock, user = 'owner', home = makeFolder(t)) {
  const env = { ...mock.env, ALARM_DO_HOME: home };
  await createSessionFile(readSettings(env)).write({ user, token: mock.issueToken(user) });
  return env;
}

/** A CloudStore on the mock, through the Web Services adapter. */
export async function connectCloud(t, mock, user) {
  const settings = readSettings(await signedInEnv(t, mock, user));
  return createCloudStore(createWebDatabase(settings.iCloud, createSessionFile(settings)));
}

/** A helper process, with a real MCP client on its stdio. */
export async function startHelper(t, env, { command = process.execPath, args = [CLI] } = {}) {
  const client = new Client({ name: 'test', version: '1.0.0' });
  await client.connect(
    new StdioClientTransport({ command, args, env: { TZ: 'America/New_York', ...env } })
  );
  t.after(() => client.close());
  // The client checks results against the output schemas only once it has listed them.
  const { tools } = await client.listTools();

  async function call(name, input = {}) {
    const result = await client.callTool({ name, arguments: input });
    if (result.isError) throw new Error(result.content[0].text);
    assert.deepEqual(JSON.parse(result.content[0].text), result.structuredContent);
    return result.structuredContent;
  }

  return {
    tools,
    add: (input) => call('add_todo', input),
    list: (input) => call('list_todos', input),
    close: () => client.close(),
  };
}
