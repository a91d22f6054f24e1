import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {createNativeConnection} from '../nativeConnection.js';
import {createSdpError} from '../sdp/transportSdp.js';

const CONNECT_TIMEOUT_MS = 15000;
// Reports are also the keepalive by which apps and publishers detect a dead downlink.
const REPORT_INTERVAL_MS = 500;

function applyRemoteSdp(applyDescription) {
  try {
    return applyDescription();
  } catch (error) {
    throw createSdpError(`The SDP was rejected: ${error.message}`);
  }
}

/**
 * The relay's end of one connection. It can be routed to and closed from the moment it is created,
 * while its native connection is opened and closed later, through `connectionQueue`.
 *
 * @param {object} parameters
 * @param {(reason: string) => void} parameters.onEnd The connection failed, timed out or was
 *   closed by the remote end.
 */
export function createEndpoint({
  configuration,
  connectionQueue,
  uplink,
  onEnd,
}) {
  let connection = null;
  let isClosed = false;
  let connectDeadlineMs = Infinity;
  let nextReportAtMs = Infinity;

  const ignoreAfterClose = callback => value => {
    if (!isClosed) {
      callback(value);
    }
  };

  const openConnection = negotiate =>
    connectionQueue.enqueueTask(() => {
      if (isClosed) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          'The media connection was closed during set-up',
        );
      }
      connectDeadlineMs = performance.now() + CONNECT_TIMEOUT_MS;
      connection = createNativeConnection({
        configuration,
        onOpen: ignoreAfterClose(() => {
          connectDeadlineMs = Infinity;
          nextReportAtMs = 0;
        }),
        onMessage: ignoreAfterClose(message =>
          uplink.receiveMessage(message, performance.now()),
        ),
        onEnd: ignoreAfterClose(onEnd),
      });
      return negotiate();
    });

  const sendPacket = packet =>
    connection !== null && connection.sendPacket(packet);

  return {
    createOffer: () => openConnection(() => connection.createOffer()),
    answerOffer: sdp =>
      openConnection(() => applyRemoteSdp(() => connection.answerOffer(sdp))),

    acceptAnswer(sdp) {
      if (connection === null) {
        throw createSdpError('The answer arrived before the offer was created');
      }
      applyRemoteSdp(() => connection.acceptAnswer(sdp));
    },

    sendPacket,
    flushPackets: uplink.flushPackets,

    processTick(nowMs) {
      uplink.expireSignal(nowMs);
      if (nowMs >= nextReportAtMs) {
        nextReportAtMs = nowMs + REPORT_INTERVAL_MS;
        sendPacket(uplink.buildReport());
      } else if (nowMs >= connectDeadlineMs) {
        onEnd('timeout');
      }
    },

    close() {
      isClosed = true;
      uplink.close();
      if (connection !== null) {
        connectionQueue.enqueueTask(connection.close);
        connection = null;
      }
    },
  };
}
