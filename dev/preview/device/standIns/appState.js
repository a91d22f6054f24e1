import {createEventChannel} from './eventChannel';

export const createAppState = hardware => {
  const {emitEvent, subscribe} = createEventChannel();
  const reportState = () =>
    emitEvent({isActive: !hardware.getState().isLocked});

  hardware.subscribe(state => state.isLocked, reportState);
  // A permission is changed in the system settings, so the app leaves the foreground and returns.
  hardware.subscribe(
    state => state.hasMicrophoneAccess,
    () => {
      emitEvent({isActive: false});
      reportState();
    },
  );
  return {subscribe};
};
