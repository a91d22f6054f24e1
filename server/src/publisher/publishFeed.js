import {setTimeout as delay} from 'node:timers/promises';
import {ErrorCode} from '@cuedial/protocol';
import {createInboundStream} from '../media/rtp/inboundStream.js';
import {parseRtpPacket} from '../media/rtp/rtpPacket.js';
import {runWhipSession} from './whipSession.js';

const RETRY_DELAY_MS = 500;
const FIRST_DYNAMIC_PAYLOAD_TYPE = 96;

const PERMANENT_ERROR_CODES = new Set([
  ErrorCode.UNAUTHORIZED,
  ErrorCode.NOT_FOUND,
  ErrorCode.INVALID_TARGET,
  ErrorCode.INVALID_REQUEST,
]);

export const PublisherState = Object.freeze({
  CONNECTED: 'connected',
  RECONNECTING: 'reconnecting',
  /** The server refused the address or the token. No further attempt follows. */
  REFUSED: 'refused',
});

/**
 * Publishes Opus RTP to a program channel over WHIP, and reconnects until `close()`.
 *
 * @param {object} parameters
 * @param {string} parameters.whipUrl
 * @param {string} parameters.token The channel's ingest token.
 * @param {string} [parameters.bindAddress] Local address for media; all interfaces by default.
 * @param {(state: string, error?: Error) => void} [parameters.onStateChange] Receives a
 *   `PublisherState`, after every failed attempt too.
 */
export function publishFeed({
  whipUrl,
  token,
  bindAddress,
  onStateChange = () => {},
}) {
  const abortController = new AbortController();
  const {signal} = abortController;
  const inboundStream = createInboundStream();
  let outboundStream;

  function handleOpen(stream) {
    outboundStream = stream;
    onStateChange(PublisherState.CONNECTED);
  }

  async function runSessions() {
    while (!signal.aborted) {
      try {
        await runWhipSession({
          whipUrl,
          token,
          bindAddress,
          signal,
          onOpen: handleOpen,
        });
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        if (PERMANENT_ERROR_CODES.has(error.code)) {
          onStateChange(PublisherState.REFUSED, error);
          return;
        }
        onStateChange(PublisherState.RECONNECTING, error);
        await delay(RETRY_DELAY_MS);
      }
    }
  }

  const completion = runSessions();

  return {
    /**
     * Sends one packet, renumbered so that the encoder may restart at any time. Packets are dropped
     * while disconnected. Returns false if `buffer` cannot be Opus RTP.
     */
    sendRtp(buffer) {
      const packet = parseRtpPacket(buffer);
      if (!packet || packet.payloadType < FIRST_DYNAMIC_PAYLOAD_TYPE) {
        return false;
      }
      const nowMs = performance.now();
      outboundStream?.sendFrame(inboundStream.readFrame(packet, nowMs), nowMs);
      return true;
    },

    /** Resolves once the server has been told that the feed is free. */
    close() {
      abortController.abort();
      return completion;
    },
  };
}
