import {create} from 'zustand';
import {SILENCE_DB} from '../domain/decibels';

export const useAudioStore = create(() => ({
  /** Null until the permission has been checked. */
  hasMicrophoneAccess: null,
  /** True while a phone call or another app has the audio focus. */
  isInterrupted: false,
  /** True for talent after their headset disconnected. */
  isOutputMuted: false,
  route: 'speaker',
  availableRoutes: ['speaker'],
  inputLevelDb: SILENCE_DB,
}));
