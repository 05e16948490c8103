/**
 * CloudKit Web Services on a loopback port, written from Apple's reference and at its strictest:
 * a user token works once, and a request holds at most 200 records. It shows that the adapter
 * agrees with that reading of the reference, not that it agrees with iCloud.
 */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const CONTAINER = 'iCloud.test.alarmdo';
const API_TOKEN = 'secret-api-token';
const MOST_RECORDS = 200;
const STATUS = {
  BAD_REQUEST: 400,
  AUTHENTICATION_FAILED: 401,
  ACCESS_DENIED: 403,
  NOT_FOUND: 404,
  ZONE_NOT_FOUND: 404,
  AUTHENTICATION_REQUIRED: 421,
  THROTTLED: 429,
};

const failure = (serverErrorCode, more) => ({ serverErrorCode, ...more });

export async function startMockCloudKit() {
  const zones = new Map();
  const users = new Map();
  let counter = 0;
  let oldestToken = 0;
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  function put(zone, record) {
    counter += 1;
    zone.delete(record.recordName);
    zone.set(record.recordName, { ...record, recordChangeTag: String(counter) });
    return zone.get(record.recordName);
  }

  const mock = {
    /** Settings that point a helper here. */
    env: {
      ALARM_DO_ICLOUD_CONTAINER: CONTAINER,
      ALARM_DO_ICLOUD_API_TOKEN: API_TOKEN,
      ALARM_DO_ICLOUD_URL: url,
    },
    unreachable: false,
    /** The error that every request gets, such as { serverErrorCode, retryAfter }. */
    failure: null,
    refusedIds: new Set(),
    /** Awaited with each operation's name, before it is served. */
    before: () => {},
    issueToken(user) {
      const token = `secret+user/${randomBytes(16).toString('base64')}`;
      users.set(token, user);
      return token;
    },
    signOutEveryone: () => users.clear(),
    expireTokens() {
      counter += 1;
      oldestToken = counter;
    },
    deleteZone: () => zones.clear(),
    /** Changes a record as another version of the app might. */
    plant(recordName, value) {
      const [zone] = zones.values();
      put(zone, { recordName, fields: { payload: { value } } });
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };

  const live = (zone, name) => (zone.get(name)?.deleted ? undefined : zone.get(name));

  function applyOperation(zone, { operationType, record }) {
    const { recordName } = record;
    const held = live(zone, recordName);
    const refuse = (code) => failure(code, { recordName });
    if (mock.refusedIds.has(recordName)) return refuse('ACCESS_DENIED');
    if (operationType === 'create') {
      if (!record.recordType) return refuse('BAD_REQUEST');
      return held ? refuse('EXISTS') : put(zone, record);
    }
    if (!held) return refuse('NOT_FOUND');
    if (operationType === 'forceDelete') return put(zone, { recordName, deleted: true });
    if (operationType !== 'update') return refuse('BAD_REQUEST');
    if (record.recordChangeTag !== held.recordChangeTag) return refuse('CONFLICT');
    return put(zone, { ...held, fields: { ...held.fields, ...record.fields } });
  }

  function changesOf(zone, { zoneID, syncToken }) {
    if (!zone) return failure('ZONE_NOT_FOUND', { zoneID });
    const [issued, since] = syncToken?.split('/').map(Number) ?? [counter, 0];
    if (issued < oldestToken) return failure('BAD_REQUEST', { zoneID });
    const changed = [...zone.values()].filter((record) => record.recordChangeTag > since);
    const records = changed.slice(0, MOST_RECORDS);
    return {
      zoneID,
      records,
      syncToken: `${counter}/${records.at(-1)?.recordChangeTag ?? since}`,
      moreComing: changed.length > records.length,
    };
  }

  function serve(operation, user, body) {
    const key = ({ zoneName }) => `${user} ${zoneName}`;
    const eachRecord = (items, work) => {
      const zone = zones.get(key(body.zoneID));
      if (!zone) return failure('ZONE_NOT_FOUND');
      if (items.length === 0 || items.length > MOST_RECORDS) return failure('BAD_REQUEST');
      return { records: items.map((item) => work(zone, item)) };
    };
    switch (operation) {
      case 'GET public/users/current':
        return { userRecordName: user };
      case 'POST private/zones/modify':
        body.operations.forEach(({ zone: { zoneID } }) => {
          if (!zones.has(key(zoneID))) zones.set(key(zoneID), new Map());
        });
        return { zones: body.operations.map(({ zone }) => zone) };
      case 'POST private/changes/zone':
        return { zones: body.zones.map((each) => changesOf(zones.get(key(each.zoneID)), each)) };
      case 'POST private/records/lookup':
        return eachRecord(
          body.records,
          (zone, { recordName }) => live(zone, recordName) ?? failure('NOT_FOUND', { recordName })
        );
      case 'POST private/records/modify':
        // Atomic is the default in a custom zone, and one error would then fail them all.
        if (body.atomic !== false) return failure('BAD_REQUEST');
        return eachRecord(body.operations, applyOperation);
      default:
        return failure('NOT_FOUND');
    }
  }

  async function answer(request, response) {
    const { pathname, searchParams } = new URL(request.url, url);
    const path = pathname.replace(`/database/1/${CONTAINER}/production/`, '');
    const body = request.method === 'POST' ? await json(request) : null;
    await mock.before(path);
    if (searchParams.get('ckAPIToken') !== API_TOKEN) return failure('AUTHENTICATION_FAILED');
    const token = searchParams.get('ckWebAuthToken');
    const user = users.get(token);
    if (!users.delete(token)) {
      return failure('AUTHENTICATION_REQUIRED', { redirectURL: `${url}/sign-in` });
    }
    response.setHeader('X-Apple-CloudKit-Web-Auth-Token', mock.issueToken(user));
    return mock.failure ?? serve(`${request.method} ${path}`, user, body);
  }

  server.on('request', async (request, response) => {
    if (mock.unreachable) {
      request.destroy();
      return;
    }
    const reply = await answer(request, response);
    // The reason repeats the address, tokens included, so that a leak of it shows in tests.
    const reason = reply.serverErrorCode && request.url;
    response
      .writeHead(STATUS[reply.serverErrorCode] ?? 200)
      .end(JSON.stringify({ ...reply, reason }));
  });
  return mock;
}
