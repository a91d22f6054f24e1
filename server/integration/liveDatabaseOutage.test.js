import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createCleanupStack} from '../src/cleanupStack.js';
import {
  describeDirectKey,
  expectTones,
  startLiveShow,
  TONES_HZ,
} from '../testing/liveShow.js';
import {connectSocket} from '../testing/socketClient.js';
import {startTcpProxy} from '../testing/tcpProxy.js';
import {createTestDatabase} from '../testing/testDatabase.js';
import {startTestServer} from '../testing/testServer.js';

const [DIRECTOR_HZ, CAMERA_HZ] = TONES_HZ;

const {addCleanup, addResource, close} = createCleanupStack();
let server;
let proxy;
before(async () => {
  const database = await createTestDatabase();
  addCleanup(database.drop);
  const url = new URL(database.url);
  proxy = addResource(
    await startTcpProxy({
      targetHost: url.hostname,
      targetPort: Number(url.port || 5432),
    }),
  );
  url.host = `127.0.0.1:${proxy.port}`;
  server = addResource(await startTestServer({env: {DATABASE_URL: url.href}}));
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

  proxy.setMode('drop');
  const pendingSave = director.request('presence:set', {
    locationLabel: 'Gallery',
  });
  await director.startTalk('anchor');
  await anchor.waitForEvent('duck:start');
  await expectTones(anchor, [DIRECTOR_HZ, CAMERA_HZ]);

  proxy.setMode('refuse');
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

  proxy.setMode('forward');
  assert.deepEqual(
    await camera.request('presence:set', {locationLabel: 'Stage'}),
    {ok: true},
  );
});
