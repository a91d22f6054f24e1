import {fork} from 'node:child_process';
import {EventEmitter} from 'node:events';
import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {HEARTBEAT_INTERVAL_MS, MessageType} from './supervisedChild.js';

const START_TIMEOUT_MS = 20000;
const MIN_RESTART_DELAY_MS = 50;
const MAX_RESTART_DELAY_MS = 5000;

export const ChildEvent = Object.freeze({
  /** The child exited or was killed as unresponsive. All of its state is lost. */
  EXITED: 'exited',
  /** A replacement child accepts requests. */
  RESTARTED: 'restarted',
});

/**
 * Forks `moduleUrl`, which must call `runSupervisedChild`, and replaces the process whenever it
 * exits or stops sending heartbeats. Rejects with the child's error if the first start fails.
 *
 * @param {object} parameters
 * @param {string} parameters.name Names the child in logs and errors.
 * @param {URL} parameters.moduleUrl
 * @param {object} [parameters.options] Passed to the child's start function on every start.
 * @param {string[]} [parameters.nodeFlags] The parent's flags, such as --watch, are not inherited.
 * @param {number} [parameters.heartbeatTimeoutMs] Time without a message before SIGKILL.
 * @param {number} [parameters.closeTimeoutMs] Time for the child's `close` before SIGKILL.
 * @returns An EventEmitter of `ChildEvent` and of the child's own events.
 */
export async function superviseChild({
  name,
  moduleUrl,
  options,
  logger,
  nodeFlags = [],
  heartbeatTimeoutMs = 2000,
  closeTimeoutMs = 2000,
}) {
  const emitter = new EventEmitter();
  const pendingRequests = new Map();
  let child;
  let childExit;
  let isReady = false;
  let isClosed = false;
  let nextRequestId = 1;
  let restartDelayMs = MIN_RESTART_DELAY_MS;
  let restartTimer;

  const createUnavailableError = () =>
    new ProtocolError(ErrorCode.UNAVAILABLE, `The ${name} is not running`);

  // A write fails only when the child has exited, which the exit handler reports.
  const sendMessage = message => child.send(message, () => {});

  function settleRequest({requestId, result, error}) {
    const request = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (!error) {
      request?.resolve(result);
    } else if (error.code) {
      request?.reject(new ProtocolError(error.code, error.message));
    } else {
      request?.reject(new Error(error.message));
    }
  }

  const sendRequest = message =>
    new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, {resolve, reject});
      sendMessage({...message, requestId});
    });

  function monitorHeartbeat() {
    // Counts timer periods, not wall time, so that a stall of this process kills no healthy child.
    let silenceMs = 0;
    child.on('message', () => {
      silenceMs = 0;
    });
    const timer = setInterval(() => {
      silenceMs += HEARTBEAT_INTERVAL_MS;
      if (silenceMs > (isReady ? heartbeatTimeoutMs : START_TIMEOUT_MS)) {
        logger.error({child: name, silenceMs}, 'Child process is unresponsive');
        clearInterval(timer);
        child.kill('SIGKILL');
      }
    }, HEARTBEAT_INTERVAL_MS);
    childExit.then(() => clearInterval(timer));
  }

  function handleExit(status, uptimeMs) {
    const wasReady = isReady;
    isReady = false;
    child.removeAllListeners('message');
    pendingRequests.forEach(({reject}) => reject(createUnavailableError()));
    pendingRequests.clear();
    if (wasReady) {
      logger.error({child: name, ...status}, 'Child process exited');
      if (uptimeMs > MAX_RESTART_DELAY_MS) {
        restartDelayMs = MIN_RESTART_DELAY_MS;
      }
      scheduleRestart();
      emitter.emit(ChildEvent.EXITED);
    }
  }

  async function startChild() {
    const startedAt = performance.now();
    child = fork(moduleUrl, {
      execArgv: nodeFlags,
      serialization: 'advanced',
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    childExit = new Promise(resolve => {
      child.on('exit', (exitCode, signal) => resolve({exitCode, signal}));
      child.on('error', err => resolve({err}));
    }).then(status => handleExit(status, performance.now() - startedAt));
    child.on('message', message => {
      if (message.type === MessageType.RESPONSE) {
        settleRequest(message);
      } else if (message.type === MessageType.EVENT) {
        emitter.emit(message.eventName, message.payload);
      }
    });
    monitorHeartbeat();
    try {
      await sendRequest({type: MessageType.START, options});
    } catch (error) {
      child.kill('SIGKILL');
      await childExit;
      throw error;
    }
    isReady = !isClosed;
    logger.info({child: name, childPid: child.pid}, 'Child process started');
  }

  function scheduleRestart() {
    restartTimer = setTimeout(() => {
      startChild().then(
        () => emitter.emit(ChildEvent.RESTARTED),
        err => {
          if (!isClosed) {
            logger.error({child: name, err}, 'Child process failed to restart');
            scheduleRestart();
          }
        },
      );
    }, restartDelayMs);
    restartDelayMs = Math.min(restartDelayMs * 2, MAX_RESTART_DELAY_MS);
  }

  await startChild();

  return Object.assign(emitter, {
    /** Calls a method of the child. Rejects with code `unavailable` if the child is or goes down. */
    callMethod: (method, parameters) =>
      isReady
        ? sendRequest({type: MessageType.CALL, method, parameters})
        : Promise.reject(createUnavailableError()),

    /** Calls a method of the child without a response. Does nothing while the child is down. */
    sendNotification(method, parameters) {
      if (isReady) {
        sendMessage({type: MessageType.CALL, method, parameters});
      }
    },

    isHealthy: () => isReady,
    getPid: () => child.pid,

    /** Resolves once the child has handled every earlier message, run its `close` and exited. */
    async close() {
      isClosed = true;
      isReady = false;
      clearTimeout(restartTimer);
      sendMessage({type: MessageType.CLOSE});
      const killTimer = setTimeout(() => child.kill('SIGKILL'), closeTimeoutMs);
      await childExit;
      clearTimeout(killTimer);
    },
  });
}
