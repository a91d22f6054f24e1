import pino from 'pino';
import {RelayEvent, startRelay} from '../src/media/relayClient.js';
import {createMediaClient} from './mediaClient.js';
import {findFreeUdpPort} from './testEnvironment.js';

/** Starts a relay without a server, and closes it and its clients after the node:test `context`. */
export async function startRelayFixture(context, overrides) {
  const options = {
    port: await findFreeUdpPort(),
    bindAddress: '127.0.0.1',
    logger: pino({level: 'silent'}),
    ...overrides,
  };
  const relay = await startRelay(options);
  context.after(relay.close);
  const events = {};
  for (const eventName of Object.values(RelayEvent)) {
    events[eventName] = [];
    relay.on(eventName, payload => events[eventName].push(payload));
  }

  async function connectPeer(peerId) {
    const client = createMediaClient();
    context.after(client.close);
    await relay.acceptAnswer(
      peerId,
      client.answerOffer(await relay.createPeer(peerId)),
    );
    await client.waitUntilConnected();
    return client;
  }

  return {
    relay,
    port: options.port,
    /** The payloads of each `RelayEvent` so far. */
    events,
    connectPeer,

    /** Connects the peers 'talker' and 'listener', with the talker open in the listener's slot 0. */
    async connectPair() {
      const [talker, listener] = await Promise.all(
        ['talker', 'listener'].map(connectPeer),
      );
      await relay.applyRouting({
        sources: [{sourceId: 'talker', isOpen: true}],
        peers: [{peerId: 'listener', slots: ['talker']}],
      });
      return {talker, listener};
    },
  };
}
