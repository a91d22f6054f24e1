import {createAudioInput} from './audioInput';
import {selectIsLinkUp} from './network';
import {createPeakMeter} from './peakMeter';

const SAMPLE_RATE_HZ = 48000;

/** `inputNode` carries the microphone signal; `outputNode` carries everything the app plays. */
export const createAudioGraph = ({hardware, indicators}) => {
  const audioContext = new AudioContext({sampleRate: SAMPLE_RATE_HZ});

  const createGate = selectIsOpen => {
    const gate = new GainNode(audioContext);
    hardware.subscribe(
      selectIsOpen,
      isOpen => {
        gate.gain.value = Number(isOpen);
      },
      {fireImmediately: true},
    );
    return gate;
  };

  const outputNode = createGate(selectIsLinkUp);
  outputNode
    .connect(createGate(state => !state.isSpeakerMuted))
    .connect(audioContext.destination);

  // The autoplay policy keeps the context suspended until a click in this frame or the page.
  for (const view of new Set([window, window.top])) {
    view.addEventListener('click', () => audioContext.resume(), {
      once: true,
      capture: true,
    });
  }
  indicators.setState({isAudioSuspended: true});
  const started = audioContext
    .resume()
    .then(() => indicators.setState({isAudioSuspended: false}));

  return {
    audioContext,
    started,
    inputNode: createAudioInput({audioContext, hardware, indicators}),
    outputNode,
    readOutputPeak: createPeakMeter(outputNode),
  };
};
