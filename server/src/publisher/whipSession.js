import {ProtocolError, errorSchema} from '@cuedial/protocol';
import {createNativeConnection} from '../media/nativeConnection.js';
import {createOutboundStream} from '../media/rtp/outboundStream.js';

const PUBLISHER_SSRC = 2000;
const OFFER_TIMEOUT_MS = 5000;
const DELETE_TIMEOUT_MS = 1000;
const CONNECT_TIMEOUT_MS = 5000;
// The relay sends a receiver report every 500 ms.
const REPORT_TIMEOUT_MS = 2000;

async function readRefusal(response) {
  const {data} = errorSchema.safeParse(await response.json().catch(() => null));
  return data
    ? new ProtocolError(data.code, data.message)
    : new Error(`The server answered with HTTP status ${response.status}`);
}

/**
 * Runs one WHIP session: resolves when `signal` aborts, and rejects when the session fails.
 * `onOpen` receives the session's outbound stream.
 */
export async function runWhipSession({
  whipUrl,
  token,
  bindAddress,
  signal,
  onOpen,
}) {
  const headers = {Authorization: `Bearer ${token}`};
  let sessionUrl;
  let watchdogTimer;
  let endSession;
  const sessionEnd = new Promise(resolve => {
    endSession = resolve;
  });
  const handleAbort = () => endSession(null);

  function startWatchdog(timeoutMs, failureMessage) {
    clearTimeout(watchdogTimer);
    watchdogTimer = setTimeout(endSession, timeoutMs, failureMessage);
  }

  const connection = createNativeConnection({
    configuration: {bindAddress},
    onOpen() {
      startWatchdog(REPORT_TIMEOUT_MS, 'The server stopped responding');
      onOpen(
        createOutboundStream({
          ssrc: PUBLISHER_SSRC,
          sendPacket: connection.sendPacket,
        }),
      );
    },
    onMessage: () => watchdogTimer.refresh(),
    onEnd: () => endSession('The server closed the connection'),
  });

  signal.addEventListener('abort', handleAbort);
  try {
    const response = await fetch(whipUrl, {
      method: 'POST',
      headers: {...headers, 'Content-Type': 'application/sdp'},
      body: connection.createOffer(),
      signal: AbortSignal.timeout(OFFER_TIMEOUT_MS),
    }).catch(error => {
      const {code, message} = error.cause ?? error;
      throw new Error(`The server is not reachable (${message || code})`);
    });
    if (response.status !== 201) {
      throw await readRefusal(response);
    }
    sessionUrl = new URL(response.headers.get('Location'), response.url);
    connection.acceptAnswer(await response.text());
    startWatchdog(
      CONNECT_TIMEOUT_MS,
      "The server's media UDP port is not reachable",
    );
    const failureMessage = await sessionEnd;
    if (failureMessage) {
      throw new Error(failureMessage);
    }
  } finally {
    signal.removeEventListener('abort', handleAbort);
    clearTimeout(watchdogTimer);
    connection.close();
    if (sessionUrl) {
      // Frees the feed at once. If this fails, the server frees it when the audio has stopped.
      await fetch(sessionUrl, {
        method: 'DELETE',
        headers,
        signal: AbortSignal.timeout(DELETE_TIMEOUT_MS),
      })
        .then(response => response.text())
        .catch(() => {});
    }
  }
}
