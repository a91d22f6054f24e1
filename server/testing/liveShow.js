import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {connectIntercomClient} from './intercomClient.js';
import {createShow} from './show.js';
import {startTcpProxy} from './tcpProxy.js';

/** The tones that `expectTones` listens for. None is a harmonic of another. */
export const TONES_HZ = [430, 590, 730, 970, 1130, 1370, 1610, 1870];

const TONE_DB = -20;
const TONE_TOLERANCE_DB = 2;
const SILENT_DB = -55;
const TIMEOUT_MS = 15_000;

/**
 * Creates a show (see `createShow`) and connects each of its users, who may also have the options
 * of `connectIntercomClient`. Returns `{show, ...clients by username}`. Everything is removed when
 * the test of `context` ends, so that tests can share a server.
 */
export const startLiveShow = async (
  context,
  server,
  {channels = [], users},
) => {
  const show = await createShow(server.adminApi, {channels, users});
  const clients = {};
  context.after(async () => {
    Object.values(clients).forEach(client => client.close());
    for (const resource of ['users', 'channels']) {
      for (const {id} of Object.values(show[resource])) {
        await server.adminApi
          .delete(`/admin/${resource}/${id}`)
          .catch(error => assert.equal(error.status, 404));
      }
    }
  });
  await Promise.all(
    users.map(async ({username, frequencyHz, withMedia}) => {
      clients[username] = await connectIntercomClient(
        server,
        show.users[username],
        {
          frequencyHz,
          withMedia,
        },
      );
    }),
  );
  return {show, ...clients};
};

/** Lists the audible tones: the frequency if at normal level, otherwise `{frequencyHz, levelDb}`. */
const measureTones = async listener => {
  const levelsDb = await Promise.all(TONES_HZ.map(listener.measureToneDb));
  return TONES_HZ.flatMap((frequencyHz, index) => {
    const levelDb = levelsDb[index];
    if (levelDb < SILENT_DB) {
      return [];
    }
    return Math.abs(levelDb - TONE_DB) <= TONE_TOLERANCE_DB
      ? frequencyHz
      : {frequencyHz, levelDb};
  });
};

/**
 * Waits until, in two consecutive measurements, `listener` hears each of `expectedTonesHz` (in
 * ascending order) once at normal level, and no other tone.
 */
export const expectTones = async (listener, expectedTonesHz) => {
  const deadline = performance.now() + TIMEOUT_MS;
  for (let matchCount = 0; matchCount < 2;) {
    const tones = await measureTones(listener);
    matchCount = isDeepStrictEqual(tones, expectedTonesHz) ? matchCount + 1 : 0;
    if (performance.now() > deadline) {
      assert.deepEqual(tones, expectedTonesHz);
    }
  }
  assert.ok(
    listener.media.isConnected(),
    'the listener lost its media connection',
  );
};

/** Replaces the keys of a client's panel with `editKeys(keys)`, as an administrator. */
export const editPanel = (server, {userId, panel}, editKeys) =>
  server.adminApi.put(`/admin/users/${userId}/panel`, {
    layout: panel.layout,
    keys: editKeys(panel.keys),
  });

/** Describes a direct key for `createShow`, labelled with its target's username. */
export const describeDirectKey = username => ({
  label: username,
  type: 'direct',
  users: [username],
});

/** Starts a TCP proxy in front of `server`. Clients that use its `url` can be cut off. */
export const startServerProxy = async server => {
  const proxy = await startTcpProxy({
    targetPort: Number(new URL(server.url).port),
  });
  return {...proxy, url: `http://127.0.0.1:${proxy.port}`};
};
