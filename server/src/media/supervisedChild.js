import {ProtocolError} from '@cuedial/protocol';

export const HEARTBEAT_INTERVAL_MS = 250;

export const MessageType = Object.freeze({
  START: 'start',
  CALL: 'call',
  CLOSE: 'close',
  RESPONSE: 'response',
  EVENT: 'event',
  HEARTBEAT: 'heartbeat',
});

/**
 * The child's side of `superviseChild`. The process exits when the parent closes it or dies.
 *
 * @param {(options: object, emitEvent: Function) => Promise<object>} startService Returns the
 *   methods that the parent may call, each with one parameter, and optionally `close()`, which is
 *   awaited before the process exits. `emitEvent(eventName, payload)` emits in the parent.
 */
export function runSupervisedChild(startService) {
  let service;
  let isExiting = false;

  // A write fails only when the parent has exited, which the disconnect handler covers.
  const sendMessage = message => process.send(message, () => {});
  const emitEvent = (eventName, payload) =>
    sendMessage({type: MessageType.EVENT, eventName, payload});

  async function exitProcess() {
    if (!isExiting) {
      isExiting = true;
      await service?.close?.();
      process.exit(0);
    }
  }

  async function dispatchMessage({type, options, method, parameters}) {
    if (type === MessageType.START) {
      service = await startService(options, emitEvent);
      return undefined;
    }
    return type === MessageType.CLOSE
      ? exitProcess()
      : service[method](parameters);
  }

  process.on('message', async message => {
    const {requestId} = message;
    if (requestId === undefined) {
      // A notification has no caller to reject, so its failure ends the process.
      await dispatchMessage(message);
      return;
    }
    const response = {type: MessageType.RESPONSE, requestId};
    try {
      sendMessage({...response, result: await dispatchMessage(message)});
    } catch (error) {
      const code = error instanceof ProtocolError ? error.code : undefined;
      sendMessage({...response, error: {code, message: error.message}});
    }
  });

  process.on('disconnect', exitProcess);
  process.on('SIGTERM', exitProcess);
  // Ctrl-C signals the whole process group, and the parent decides the order of shutdown.
  process.on('SIGINT', () => {});

  setInterval(() => {
    // The parent can die while this process loads its modules, before the listener above exists.
    if (process.connected) {
      sendMessage({type: MessageType.HEARTBEAT});
    } else {
      exitProcess();
    }
  }, HEARTBEAT_INTERVAL_MS);
}
