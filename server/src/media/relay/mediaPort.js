import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {isIPv6} from 'node:net';
import {IceUdpMuxListener} from 'node-datachannel';

function describeBindError({code}, port, bindAddress) {
  if (code === 'EADDRINUSE') {
    return `MEDIA_PORT ${port} is already in use on ${bindAddress} (UDP)`;
  }
  if (code === 'EACCES') {
    return `MEDIA_PORT ${port} needs privileges that this process does not have`;
  }
  return `MEDIA_BIND_ADDRESS ${bindAddress} is not an address of this host (${code})`;
}

/**
 * Binds the media port until `close()`, and returns the `configuration` of connections on it.
 * The addon aborts the process when it cannot bind, so the port is tried first, and then held even
 * while there is no connection.
 */
export async function openMediaPort({port, bindAddress}) {
  const socket = createSocket(isIPv6(bindAddress) ? 'udp6' : 'udp4');
  let address;
  try {
    await once(socket.bind(port, bindAddress), 'listening');
    address = socket.address().address;
  } catch (error) {
    throw new Error(describeBindError(error, port, bindAddress));
  } finally {
    await once(socket.close(), 'close');
  }
  const listener = new IceUdpMuxListener(port, address);
  return {
    configuration: {
      bindAddress: address,
      enableIceUdpMux: true,
      portRangeBegin: port,
      portRangeEnd: port,
    },
    close: () => listener.stop(),
  };
}
