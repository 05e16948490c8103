import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { describeCloudStore, onceBefore } from '../core/sync/testing/contract.js';
import { connectCloud, startCloud } from './testing/harness.js';

describeCloudStore('CloudKit Web Services, against the mock', async (t) => {
  const mock = await startCloud(t);
  const set = (switches) => Object.assign(mock, switches);
  return {
    ...mock,
    connect: (account) => connectCloud(t, mock, account),
    cutOff: () => set({ unreachable: true }),
    signOut: mock.signOutEveryone,
    refuseId: (id) => mock.refusedIds.add(id),
    beforeSave: (work) => set({ before: onceBefore('private/records/modify', work) }),
  };
});

test('throttling carries its wait and no token, and the session survives it', async (t) => {
  const mock = await startCloud(t);
  const cloud = await connectCloud(t, mock);
  mock.failure = { serverErrorCode: 'THROTTLED', retryAfter: 7 };
  const error = await cloud.fetchChanges(null).catch((thrown) => thrown);
  assert.deepEqual([error.code, error.retryAfterMs], ['throttled', 7000]);
  assert.doesNotMatch(inspect(error), /secret/);
  mock.failure = null;
  assert.deepEqual((await cloud.fetchChanges(null)).records, []);
});
