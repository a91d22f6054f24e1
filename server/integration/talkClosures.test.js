import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  editPanel,
  expectTones,
  startLiveShow,
  startServerProxy,
  TONES_HZ,
} from '../testing/liveShow.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {startTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

const [TALKER_HZ, CONTROL_HZ] = TONES_HZ;

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/**
 * The talker ignores every closure and keeps sending. The control tone shows that the listener's
 * audio works while the talker is not heard.
 */
const startShow = async context => {
  const clients = await startLiveShow(context, server, {
    channels: [{name: 'PROD'}, {name: 'CAM'}],
    users: [
      {username: 'talker', keys: ['PROD'], frequencyHz: TALKER_HZ},
      {username: 'control', keys: ['CAM'], frequencyHz: CONTROL_HZ},
      {username: 'listener', keys: ['PROD', 'CAM']},
    ],
  });
  await clients.control.startTalk('CAM');
  return clients;
};

const updateTalker =
  changes =>
  ({talker}) =>
    server.adminApi.patch(`/admin/users/${talker.userId}`, changes);

const CLOSURES = [
  {cause: 'release', closeTalk: ({talker}) => talker.stopTalk('PROD')},
  {
    cause: 'key removal',
    closeTalk: ({talker}) => editPanel(server, talker, () => []),
    expectedEvent: ['talk:revoked', 'panel_changed'],
  },
  {
    cause: "a change of the key's channel",
    closeTalk: ({talker, show}) =>
      editPanel(server, talker, ([key]) => [
        {...key, targetChannelIds: [show.channels.CAM.id]},
      ]),
    expectedEvent: ['talk:revoked', 'panel_changed'],
  },
  {
    cause: 'an administrator closes the microphone',
    closeTalk: ({talker}) =>
      server.adminApi.post(`/admin/users/${talker.userId}/close-microphone`),
    expectedEvent: ['talk:revoked', 'administrator'],
  },
  {
    cause: 'the account is disabled',
    closeTalk: updateTalker({disabled: true}),
    expectedEvent: ['session:revoked', 'disabled'],
  },
  {
    cause: 'sign-out',
    closeTalk: ({talker}) => talker.api.post('/auth/logout'),
    expectedEvent: ['session:revoked', 'signed_out'],
  },
];

for (const {cause, closeTalk, expectedEvent} of CLOSURES) {
  test(`a client that keeps sending is heard by nobody after ${cause}`, async context => {
    const clients = await startShow(context);
    const {talker, listener} = clients;
    await talker.startTalk('PROD');
    await expectTones(listener, [TALKER_HZ, CONTROL_HZ]);
    listener.clearEvents();

    await closeTalk(clients);
    await expectTones(listener, [CONTROL_HZ]);
    assert.deepEqual(
      (await listener.waitForEvent('talk:state')).keys[0].talkerIds,
      [],
    );
    if (expectedEvent) {
      const [eventName, reason] = expectedEvent;
      assert.equal((await talker.waitForEvent(eventName)).reason, reason);
    }
  });
}

test("another user's key id opens no talk and no listen", async context => {
  const {talker, listener} = await startShow(context);
  const foreignKeyId = listener.getKeyId('CAM');
  const response = await talker.sendRequest('talk:start', {
    keyIds: [talker.getKeyId('PROD'), foreignKeyId],
    panelVersion: talker.panel.version,
  });
  assert.equal(response.code, 'unknown_key');
  await talker.sendRequest('listen:set', {keyIds: [foreignKeyId]});
  await Promise.all([
    expectTones(listener, [CONTROL_HZ]),
    expectTones(talker, []),
  ]);
});

test('Reply opens nothing toward someone who has not talked directly to the user', async context => {
  const {talker, listener} = await startShow(context);
  await listener.startTalk('PROD');
  for (const replyUserId of [listener.userId, undefined]) {
    const response = await talker.sendRequest('talk:start', {
      keyIds: ['reply'],
      panelVersion: talker.panel.version,
      replyUserId,
    });
    assert.equal(response.code, 'invalid_target');
  }
  await expectTones(listener, [CONTROL_HZ]);
});

test('a stop that is sent in the same tick as its start leaves the key closed', async context => {
  const {talker, listener} = await startShow(context);
  await Promise.all([talker.startTalk('PROD'), talker.stopTalk('PROD')]);
  await expectTones(listener, [CONTROL_HZ]);
});

test('talk outlasts an added key, and a retargeted key needs the new panel version', async context => {
  const {talker, listener, show} = await startShow(context);
  const targetChannelIds = [show.channels.CAM.id];
  await talker.startTalk('PROD');
  const {version} = await editPanel(server, talker, keys => [
    {label: 'CAM', type: 'channel', targetChannelIds},
    ...keys,
  ]);
  await talker.waitForEvent(
    'panel:version',
    event => event.version === version,
  );
  await expectTones(listener, [TALKER_HZ, CONTROL_HZ]);

  await editPanel(server, talker, ([key]) => [{...key, targetChannelIds}]);
  await assert.rejects(talker.startTalk('PROD'), {code: 'stale_panel'});
  await talker.refreshPanel();
  assert.deepEqual(await talker.startTalk('PROD'), {ok: true});
});

test('a listener who is removed from a channel stops hearing talk in progress', async context => {
  const {talker, listener} = await startShow(context);
  await talker.startTalk('PROD');
  await editPanel(server, listener, keys =>
    keys.filter(key => key.label !== 'PROD'),
  );
  await expectTones(listener, [CONTROL_HZ]);
});

test('a silent loss of the socket closes talk while its audio still arrives', async context => {
  const {listener, show} = await startShow(context);
  const proxy = await startServerProxy(server);
  context.after(proxy.close);
  const talker = await connectIntercomClient(proxy, show.users.talker, {
    frequencyHz: TALKER_HZ,
  });
  context.after(talker.close);
  await talker.startTalk('PROD');
  await expectTones(listener, [TALKER_HZ, CONTROL_HZ]);
  proxy.setMode('drop');
  await expectTones(listener, [CONTROL_HZ]);
});

test('a new media connection ends the talk of the previous one', async context => {
  const {talker, listener} = await startShow(context);
  await talker.startTalk('PROD');
  await talker.connectMedia();
  assert.equal(
    (await talker.waitForEvent('talk:revoked')).reason,
    'media_lost',
  );
  await expectTones(listener, [CONTROL_HZ]);
});

test('talk on a media connection that never delivers a packet is revoked', async context => {
  const {talker} = await startShow(context);
  await talker.sendRequest('media:connect', {});
  await talker.startTalk('PROD');
  assert.equal(
    (await talker.waitForEvent('talk:revoked')).reason,
    'media_lost',
  );
});

test('after a relay restart the listen sets are intact and talk stays closed', async context => {
  const {talker, control, listener} = await startShow(context);
  const {relay} = server.services;
  const clients = [talker, control, listener];
  await talker.startTalk('PROD');

  process.kill(relay.getPid(), 'SIGKILL');
  await Promise.all(clients.map(client => client.waitForEvent('media:closed')));
  assert.equal(
    (await talker.waitForEvent('talk:revoked')).reason,
    'media_lost',
  );
  // This start stands for one that was in transit when the server sent media:closed.
  await talker.startTalk('PROD');
  await waitUntil(relay.isHealthy);
  await Promise.all(clients.map(client => client.connectMedia()));
  await control.startTalk('CAM');
  await expectTones(listener, [CONTROL_HZ]);
});
