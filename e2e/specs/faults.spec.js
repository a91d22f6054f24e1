import {DEFAULT_DUCK_DB, ServerEvent} from '@cuedial/protocol';
import {
  addChatRequests,
  getDirectThread,
} from '@cuedial/server/testing/chatClient.js';
import {describeDirectKey} from '@cuedial/server/testing/liveShow.js';
import {startTcpProxy} from '@cuedial/server/testing/tcpProxy.js';
import {queryDatabase} from '@cuedial/server/testing/testDatabase.js';
import {startUdpProxy} from '@cuedial/server/testing/udpProxy.js';
import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {expect, test as baseTest} from '../support/fixtures.js';
import {getButton, openTab} from '../support/screenControls.js';

const DIRECTOR_HZ = 430;
const PROGRAM_HZ = 1130;
const ANCHOR_HZ = 1610;
const PROGRAM_DB = -20 + 20 * Math.log10(0.8);
const MESSAGE_BODY = 'Thirty seconds to air';

const SHOW = {
  channels: [{name: 'PGM', kind: 'program'}],
  users: [
    {username: 'director', keys: [describeDirectKey('anchor')]},
    {
      username: 'anchor',
      role: 'talent',
      keys: [{label: 'PGM', type: 'program'}],
    },
  ],
};

const expectProgramLevel = (device, expectedDb) =>
  expect
    .poll(() => measureSteadyToneDb(device, PROGRAM_HZ), {timeout: 30_000})
    .toBeCloseTo(expectedDb, 0);

const test = baseTest.extend({
  udpProxy: async ({server}, provide) => {
    const proxy = await startUdpProxy({targetPort: server.mediaPort});
    await provide(proxy);
    await proxy.close();
  },

  tcpProxy: async ({server}, provide) => {
    const proxy = await startTcpProxy({
      targetPort: Number(new URL(server.url).port),
    });
    await provide(proxy);
    await proxy.close();
  },

  /** The state that each fault interrupts: the director ducks the anchor, who holds Reply. */
  startConversation: (
    {createShow, startFeed, openDevice, connectPeer},
    provide,
  ) =>
    provide(async deviceOptions => {
      const {channels, users} = await createShow(SHOW);
      const connectDirector = () =>
        connectPeer(users.director, {frequencyHz: DIRECTOR_HZ});
      const [anchor, director] = await Promise.all([
        openDevice(users.anchor, {frequencyHz: ANCHOR_HZ, ...deviceOptions}),
        connectDirector(),
        startFeed(channels.PGM, PROGRAM_HZ),
      ]);
      await director.startTalk('anchor');
      await expectProgramLevel(anchor, PROGRAM_DB + DEFAULT_DUCK_DB);
      const touch = await anchor.holdControl('Reply');
      await expectTone(director, ANCHOR_HZ);

      const sendMessage = async () => {
        const acknowledgement = await addChatRequests(director).sendMessage(
          getDirectThread(users.anchor),
          MESSAGE_BODY,
        );
        expect(acknowledgement.ok).toBe(true);
      };
      return {anchor, director, touch, sendMessage, connectDirector};
    }),
});

// The log names the relay's process id.
test.use({serverEnv: {LOG_LEVEL: 'info'}});

const expectMicrophoneClosed = device =>
  expect.poll(device.isMicrophoneOpen, {intervals: [100]}).toBe(false);

/** With the anchor's finger still on Reply and no other action from them. */
async function expectRecovery({anchor, director, touch}) {
  await expectProgramLevel(anchor, PROGRAM_DB);
  await anchor.waitUntilOnline();
  expect(await anchor.isMicrophoneOpen()).toBe(false);
  await Promise.all([
    expectSilence(director, ANCHOR_HZ),
    expectSilence(anchor, DIRECTOR_HZ),
  ]);

  await touch.release();
  await director.startTalk('anchor');
  await expectTone(anchor, DIRECTOR_HZ);
  const newTouch = await anchor.holdControl('Reply');
  await expectTone(director, ANCHOR_HZ);
  await newTouch.release();

  await openTab(anchor.page, 'Chat');
  await getButton(anchor.page, 'director, 1 unread').click();
  await expect(anchor.page.getByTestId('message-body')).toHaveText([
    MESSAGE_BODY,
  ]);
}

for (const [fault, signal] of [
  ['killed', 'SIGKILL'],
  ['frozen', 'SIGSTOP'],
]) {
  test(`recovers from a ${fault} relay`, async ({
    server,
    startConversation,
  }) => {
    const conversation = await startConversation();
    const {anchor, director} = conversation;
    process.kill(server.findChildPid('audio relay'), signal);
    await conversation.sendMessage();
    await expectMicrophoneClosed(anchor);
    await director.waitForEvent(ServerEvent.TALK_REVOKED);

    // Only the app reconnects by itself.
    await expect
      .poll(
        async () => (await fetch(`${server.url}/health`, {method: 'HEAD'})).ok,
      )
      .toBe(true);
    await director.connectMedia();
    await expectRecovery(conversation);
  });
}

test('recovers from a killed server', async ({server, startConversation}) => {
  const conversation = await startConversation();
  const {anchor} = conversation;
  await conversation.sendMessage();
  await server.kill('SIGKILL');
  await expectMicrophoneClosed(anchor);
  await expect(anchor.page.getByTestId('connection-banner')).toContainText(
    'Reconnecting',
  );

  await server.restart();
  const director = addChatRequests(await conversation.connectDirector());
  await expectRecovery({...conversation, director});
  const [thread] = await director.listThreads();
  expect(await director.listMessages(thread)).toMatchObject([
    {body: MESSAGE_BODY},
  ]);
});

test('reports an unreachable media port while the socket lives, and recovers', async ({
  udpProxy,
  startConversation,
}) => {
  const conversation = await startConversation({mediaPort: udpProxy.port});
  const {anchor, director} = conversation;
  udpProxy.setDropFilter(() => true);
  await expectMicrophoneClosed(anchor);
  await conversation.sendMessage();
  await director.stopTalk('anchor');
  await expect(anchor.page.getByTestId('connection-banner')).toContainText(
    'media UDP port is not reachable',
  );

  udpProxy.setDropFilter(() => false);
  await expectRecovery(conversation);
});

test('recovers when a NAT changes the source port', async ({
  udpProxy,
  startConversation,
}) => {
  const conversation = await startConversation({mediaPort: udpProxy.port});
  udpProxy.changeSourcePorts();
  await conversation.sendMessage();
  await conversation.director.stopTalk('anchor');
  await expectMicrophoneClosed(conversation.anchor);
  await expectRecovery(conversation);
});

test('an access token that expires during talk interrupts nothing, and is refreshed on reconnect', async ({
  server,
  tcpProxy,
  startConversation,
}) => {
  const conversation = await startConversation({
    serverUrl: `http://127.0.0.1:${tcpProxy.port}`,
  });
  const {anchor, director} = conversation;
  await queryDatabase(
    server.databaseUrl,
    "UPDATE session_tokens SET access_expires_at = now() - interval '1 second'",
  );
  await expect(director.api.get('/panel')).rejects.toMatchObject({status: 401});
  await director.stopTalk('anchor');
  await expectProgramLevel(anchor, PROGRAM_DB);
  await expectTone(director, ANCHOR_HZ);

  const refreshResponse = anchor.page.waitForResponse('**/auth/refresh');
  tcpProxy.setMode('refuse');
  await conversation.sendMessage();
  tcpProxy.setMode('forward');
  await expectMicrophoneClosed(anchor);
  expect((await refreshResponse).ok()).toBe(true);
  await expectRecovery(conversation);
});
