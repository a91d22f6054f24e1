const connectTone = (inputNode, hardware) => {
  const oscillator = new OscillatorNode(inputNode.context);
  const toneGain = new GainNode(inputNode.context);
  const applyTone = ({input, toneFrequencyHz, toneLevelDb}) => {
    const isOn = input === 'tone' && toneFrequencyHz !== null;
    oscillator.frequency.value = toneFrequencyHz ?? 0;
    toneGain.gain.value = isOn ? 10 ** (toneLevelDb / 20) : 0;
  };
  applyTone(hardware.getState());
  hardware.subscribe(applyTone);
  oscillator.connect(toneGain).connect(inputNode);
  oscillator.start();
};

const connectMicrophone = (inputNode, hardware, indicators) => {
  const startCapture = async () => {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      const sourceNode = inputNode.context.createMediaStreamSource(stream);
      sourceNode.connect(inputNode);
      indicators.setState({captureErrorMessage: null});
      return sourceNode;
    } catch (error) {
      indicators.setState({captureErrorMessage: error.message});
      hardware.setState({input: 'tone'});
      return null;
    }
  };
  const stopCapture = sourceNode => {
    sourceNode?.mediaStream.getTracks().forEach(track => track.stop());
    sourceNode?.disconnect();
  };
  let capture = Promise.resolve(null);
  hardware.subscribe(
    state => state.input === 'microphone',
    isSelected => {
      capture = capture.then(isSelected ? startCapture : stopCapture);
    },
    {fireImmediately: true},
  );
};

/** Returns the node that carries what the phone's microphone picks up. */
export const createAudioInput = ({audioContext, hardware, indicators}) => {
  const inputNode = new GainNode(audioContext);
  connectTone(inputNode, hardware);
  connectMicrophone(inputNode, hardware, indicators);
  return inputNode;
};
