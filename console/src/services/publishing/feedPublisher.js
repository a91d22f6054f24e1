import {ErrorCode, RECONNECTION_OPTIONS} from '@cuedial/protocol';
import {PublicationState} from '../../stores/publicationStore';
import {openAudioInput} from './audioInput';
import {waitForDelay} from './delay';
import {runWhipSession} from './whipSession';

const FATAL_MESSAGE_BY_CODE = {
  [ErrorCode.UNAUTHORIZED]: "The feed's ingest token was replaced or revoked.",
  [ErrorCode.NOT_FOUND]: 'The feed was deleted.',
};

const getBackoffMs = failureCount =>
  Math.min(
    RECONNECTION_OPTIONS.reconnectionDelay * 2 ** failureCount,
    RECONNECTION_OPTIONS.reconnectionDelayMax,
  );

/**
 * Publishes `initialInput`, and takes ownership of it. Retries after a lost connection or an
 * unplugged input until it is closed or the server refuses `token`.
 */
export const createFeedPublisher = ({
  channelId,
  token,
  initialInput,
  onStateChange,
}) => {
  const controller = new AbortController();
  const {signal} = controller;
  const {deviceId} = initialInput.track.getSettings();
  let input = initialInput;
  let failureCount = 0;

  const reportState = (state, failureMessage = null) => {
    if (!signal.aborted) {
      onStateChange({state, failureMessage});
    }
  };

  const close = () => {
    controller.abort();
    input.close();
  };

  const runAttempt = async () => {
    if (input.track.readyState === 'ended') {
      input.close();
      input = await openAudioInput(deviceId);
      return;
    }
    await runWhipSession({
      channelId,
      token,
      track: input.track,
      signal,
      onConnected: () => {
        failureCount = 0;
        reportState(PublicationState.PUBLISHING);
      },
    });
  };

  const publishUntilClosed = async () => {
    while (!signal.aborted) {
      try {
        await runAttempt();
      } catch (error) {
        const fatalMessage = FATAL_MESSAGE_BY_CODE[error.code];
        if (fatalMessage) {
          reportState(PublicationState.FAILED, fatalMessage);
          break;
        }
        reportState(PublicationState.RECONNECTING, error.message);
        await waitForDelay(getBackoffMs(failureCount++), signal);
      }
    }
    // Also releases an input that finished opening after `close` was called.
    close();
  };

  publishUntilClosed();
  return {getPeakLevel: () => input.getPeakLevel(), close};
};
