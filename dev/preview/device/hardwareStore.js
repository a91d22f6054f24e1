import {createStore} from 'zustand';
import {
  createJSONStorage,
  persist,
  subscribeWithSelector,
} from 'zustand/middleware';

const INITIAL_STATE = {
  isLocked: false,
  hasPhoneCall: false,
  /** 'connected', 'disconnected', or 'silentLoss', which the system does not report to the app. */
  network: 'connected',
  /** null, 'wired' or 'bluetooth'. */
  headset: null,
  isBluetoothOn: true,
  isButtonPressed: false,
  hasMicrophoneAccess: true,
  /** 'tone', 'microphone' or 'silence'. */
  input: 'tone',
  /** null makes the tone input silent. */
  toneFrequencyHz: 440,
  toneLevelDb: -20,
  isSpeakerMuted: false,
};

/** The simulated phone's physical state. Preview controls and tests write it; stand-ins read it. */
export const createHardwareStore = deviceId =>
  createStore(
    subscribeWithSelector(
      persist(() => INITIAL_STATE, {
        name: `${deviceId}/hardware`,
        storage: createJSONStorage(() => sessionStorage),
      }),
    ),
  );
