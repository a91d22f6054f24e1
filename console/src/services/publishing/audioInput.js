// 85 ms at 48 kHz: longer than the meter's update interval, so that no peak is missed.
const METER_WINDOW_SAMPLES = 4096;

const DISCONNECTED_MESSAGE = 'The audio input is not connected. Plug it in.';
const MESSAGE_BY_ERROR_NAME = {
  NotAllowedError:
    'The browser blocks audio inputs for this site. Allow the microphone in the site settings.',
  NotFoundError: DISCONNECTED_MESSAGE,
  OverconstrainedError: DISCONNECTED_MESSAGE,
};

const captureStream = async deviceId => {
  if (!window.isSecureContext) {
    throw new Error(
      'Browsers allow audio inputs only over HTTPS. Open the console at its https:// address.',
    );
  }
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: {
        deviceId: deviceId ? {exact: deviceId} : undefined,
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: false,
      },
    });
  } catch (error) {
    throw new Error(
      MESSAGE_BY_ERROR_NAME[error.name] ??
        'The audio input cannot be opened. Close other programs that use it.',
      {cause: error},
    );
  }
};

/** Browsers reveal the labels only after an input has been opened. */
export const listAudioInputs = async () => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(device => device.kind === 'audioinput');
};

/**
 * Opens an input with voice processing off; a null `deviceId` selects the default input.
 * Rejects with an error whose message is for the user.
 */
export const openAudioInput = async deviceId => {
  const stream = await captureStream(deviceId);
  const [track] = stream.getAudioTracks();
  track.contentHint = 'music';

  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {fftSize: METER_WINDOW_SAMPLES});
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(METER_WINDOW_SAMPLES);

  return {
    track,
    /** Returns the linear peak, from 0 to 1. */
    getPeakLevel: () => {
      analyser.getFloatTimeDomainData(samples);
      return samples.reduce(
        (peak, value) => Math.max(peak, Math.abs(value)),
        0,
      );
    },
    close: () => {
      track.stop();
      if (context.state !== 'closed') {
        context.close();
      }
    },
  };
};
