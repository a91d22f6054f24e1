import {startPolling} from '../startPolling';

const POLL_INTERVAL_MS = 500;
const STALLED_POLL_LIMIT = 4;

const countReceivedBytes = async peerConnection =>
  [...(await peerConnection.getStats()).values()]
    .filter(report => report.type === 'transport')
    .reduce((byteCount, report) => byteCount + Number(report.bytesReceived), 0);

/**
 * Calls `onStalled` once `peerConnection` has received nothing for 2 s, and returns a stop function.
 *
 * The relay sends RTCP every 500 ms even when nobody talks. After a NAT rebinding that stops for
 * good while the connection state remains `connected`.
 */
export const watchDownlink = (peerConnection, onStalled) => {
  let highestByteCount = 0;
  let stalledPollCount = 0;

  return startPolling({
    intervalMs: POLL_INTERVAL_MS,
    readValue: () => countReceivedBytes(peerConnection),
    fallbackValue: 0,
    onValue: byteCount => {
      if (byteCount > highestByteCount) {
        highestByteCount = byteCount;
        stalledPollCount = 0;
      } else if (++stalledPollCount === STALLED_POLL_LIMIT) {
        onStalled();
      }
    },
  });
};
