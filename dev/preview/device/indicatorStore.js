import {createStore} from 'zustand';

/** What the simulated phone shows outside the app. Stand-ins write it; the preview reads it. */
export const createIndicatorStore = () =>
  createStore(() => ({
    username: null,
    signInErrorMessage: null,
    /** The background service's `{title, text, isLive}` while it runs. */
    notification: null,
    vibrationCount: 0,
    areSystemSettingsOpen: false,
    /** The browser's autoplay policy requires a click before it plays audio. */
    isAudioSuspended: false,
    /** Why the computer's microphone could not be captured. */
    captureErrorMessage: null,
  }));
