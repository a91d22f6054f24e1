import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createCleanupStack} from '../src/cleanupStack.js';
import {createProxiedDatabase} from '../testing/databaseProxy.js';
import {
  describeDirectKey,
  expectTones,
  startLiveShow,
  TONES_HZ,
} from '../testing/liveShow.js';
import {connectSocket} from '../testing/socketClient.js';
import {startTestServer} from '../testing/testServer.js';

const [DIRECTOR_HZ, CAMERA_HZ] = TONES_HZ;

const {addResource, close} = createCleanupStack();
let server;
let database;
before(async () => {
  database = addResource(await createProxiedDatabase());
  server = addResource(
    await startTestServer({env: {DATABASE_URL: database.url}}),
  );
});
after(close);

test('audio, key presses, ducking, calls and media set-up work without the database', async context => {
  const {director, camera, anchor} = await startLiveShow(context, server, {
    channels: [{name: 'PROD'}],
    users: [
      {
        username: 'director',
        keys: [describeDirectKey('anchor')],
        frequencyHz: DIRECTOR_HZ,
      },
      {username: 'camera', keys: ['PROD'], frequencyHz: CAMERA_HZ},
      {username: 'anchor', role: 'talent', keys: ['PROD']},
    ],
  });
  await camera.startTalk('PROD');

  database.setMode('drop');
  const pendingSave = director.sendRequest('presence:set', {
    locationLabel: 'Gallery',
  });
  await director.startTalk('anchor');
  await anchor.waitForEvent('duck:start');
  await expectTones(anchor, [DIRECTOR_HZ, CAMERA_HZ]);

  database.setMode('refuse');
  assert.equal((await pendingSave).code, 'unavailable');
  await assert.rejects(connectSocket(server.url, camera.session.accessToken), {
    code: 'unavailable',
  });
  await director.sendCall('anchor');
  await anchor.waitForEvent('call');
  director.close();
  await anchor.waitForEvent('duck:stop');
  await anchor.connectMedia();
  await expectTones(anchor, [CAMERA_HZ]);

  database.setMode('forward');
  assert.deepEqual(
    await camera.sendRequest('presence:set', {locationLabel: 'Stage'}),
    {ok: true},
  );
});
