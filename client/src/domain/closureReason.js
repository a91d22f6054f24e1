/** Causes of a safety closure. Each value is the explanation that the user reads. */
export const ClosureReason = Object.freeze({
  CONNECTION_LOST: 'The connection was lost.',
  SIGNED_OUT: 'You were signed out.',
  ADMINISTRATOR: 'An administrator closed it.',
  PANEL_CHANGED: 'Your keys were changed.',
  REFUSED: 'The server did not accept that key.',
  AUDIO_INTERRUPTED: 'A call or another app took the audio.',
  HEADSET_DISCONNECTED: 'Your headset was disconnected.',
  MICROPHONE_UNAVAILABLE: 'Cuedial lost access to the microphone.',
});
