/** Changes the simulated phone around the app, like the preview's controls. */
export const createStandInControls = page => {
  const setHardware = changes =>
    page.evaluate(state => {
      window.cuedialDevice.hardware.setState(state);
    }, changes);

  return {
    /** A null `frequencyHz` silences the microphone's input. */
    setTone: (toneFrequencyHz, {levelDb = -20} = {}) =>
      setHardware({toneFrequencyHz, toneLevelDb: levelDb}),
    standIns: {
      setLocked: isLocked => setHardware({isLocked}),
      setPhoneCall: hasPhoneCall => setHardware({hasPhoneCall}),
      /** With `isSilent`, traffic stops and the app is not told. */
      setNetwork: (isConnected, {isSilent = false} = {}) => {
        const failure = isSilent ? 'silentLoss' : 'disconnected';
        return setHardware({network: isConnected ? 'connected' : failure});
      },
      /** `headset` is 'wired', 'bluetooth' or null. */
      setHeadset: headset => setHardware({headset}),
      setBluetoothOn: isBluetoothOn => setHardware({isBluetoothOn}),
      setButtonPressed: isButtonPressed => setHardware({isButtonPressed}),
      setMicrophoneAccess: hasMicrophoneAccess =>
        setHardware({hasMicrophoneAccess}),
      /** Resolves to `{notification, vibrationCount, areSystemSettingsOpen}`. */
      getIndicators: () =>
        page.evaluate(() => window.cuedialDevice.indicators.getState()),
    },
  };
};
