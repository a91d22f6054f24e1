import {createSocket} from 'node:dgram';
import {once} from 'node:events';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts a NAT on loopback in front of the relay's media port, `targetPort`. */
export async function startUdpProxy({targetPort}) {
  const clientSocket = createSocket('udp4');
  const relaySocketsByClient = new Map();
  let shouldDrop = () => false;

  function openRelaySocket(client) {
    return createSocket('udp4', packet => {
      if (!shouldDrop({direction: 'downlink', packet})) {
        clientSocket.send(packet, client.port, client.address);
      }
    }).bind(0, LOOPBACK_ADDRESS);
  }

  function closeRelaySockets() {
    relaySocketsByClient.forEach(socket => socket.close());
    relaySocketsByClient.clear();
  }

  clientSocket.on('message', (packet, client) => {
    // A browser also checks from its other interfaces; replies stay on loopback.
    if (
      !client.address.startsWith('127.') ||
      shouldDrop({direction: 'uplink', packet})
    ) {
      return;
    }
    const clientKey = `${client.address}:${client.port}`;
    if (!relaySocketsByClient.has(clientKey)) {
      relaySocketsByClient.set(clientKey, openRelaySocket(client));
    }
    relaySocketsByClient
      .get(clientKey)
      .send(packet, targetPort, LOOPBACK_ADDRESS);
  });
  await once(clientSocket.bind(0, LOOPBACK_ADDRESS), 'listening');

  return {
    port: clientSocket.address().port,

    /** Drops the packets for which `predicate({direction: 'uplink'|'downlink', packet})` is true. */
    setDropFilter(predicate) {
      shouldDrop = predicate;
    },

    /** Gives every client a new source port, as a NAT does when its mapping expires. */
    changeSourcePorts: closeRelaySockets,

    async close() {
      closeRelaySockets();
      await once(clientSocket.close(), 'close');
    },
  };
}
