import {once} from 'node:events';
import net from 'node:net';

/**
 * Starts a TCP proxy on loopback that simulates network faults. Modes:
 * - `forward` passes data on;
 * - `drop` keeps connections open but delivers nothing, not even a close, as when packets are
 *   lost; as with TCP retransmission, a surviving connection catches up in `forward` mode;
 * - `refuse` closes every existing and new connection.
 */
export async function startTcpProxy({targetPort, targetHost = '127.0.0.1'}) {
  const sockets = new Set();
  let mode = 'forward';
  let delayedActions = [];

  const deliverAction = action =>
    mode === 'drop' ? delayedActions.push(action) : action();

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', data => deliverAction(() => destination.write(data)));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      deliverAction(() => destination.end());
    });
  }

  const server = net.createServer(clientSocket => {
    if (mode === 'refuse') {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = net.connect(targetPort, targetHost);
    forwardSocket(clientSocket, targetSocket);
    forwardSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'refuse') {
      delayedActions = [];
      sockets.forEach(socket => socket.destroy());
    } else if (mode === 'forward') {
      delayedActions.splice(0).forEach(action => action());
    }
  }

  return {
    port: server.address().port,
    setMode,
    async close() {
      setMode('refuse');
      await new Promise(resolve => server.close(resolve));
    },
  };
}
