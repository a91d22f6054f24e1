import {shallow} from 'zustand/shallow';
import {describeBackgroundStatus} from '../../domain/backgroundStatus';
import {findKey} from '../../domain/panelRules';
import {useAudioStore} from '../../stores/audioStore';
import {usePanelStore} from '../../stores/panelStore';
import {SessionState, useSessionStore} from '../../stores/sessionStore';
import {useTalkStore} from '../../stores/talkStore';

const LABEL_BY_STATE = {
  [SessionState.CONNECTING]: 'Connecting',
  [SessionState.ONLINE]: 'Online',
  [SessionState.RECONNECTING]: 'Reconnecting',
};

const getStatus = () => {
  const {serverProfile, state} = useSessionStore.getState();
  const {hasMicrophoneAccess, isInterrupted, isOutputMuted} =
    useAudioStore.getState();
  const {panel} = usePanelStore.getState();
  return {
    ...describeBackgroundStatus({
      serverName: serverProfile.name,
      connectionLabel: LABEL_BY_STATE[state] ?? 'Signed out',
      openKeyLabels: useTalkStore
        .getState()
        .openKeyIds.map(keyId => findKey(panel, keyId)?.label ?? 'Reply'),
      isInterrupted,
      isOutputMuted,
    }),
    hasMicrophoneAccess: Boolean(hasMicrophoneAccess),
  };
};

/** Runs the background service from sign-in to sign-out, through reconnects, with a current status. */
export const createBackgroundStatusService = ({platform}) => {
  const {appState, backgroundService, crashReporter} = platform;
  let requestedStatus = null;
  let pendingUpdate = Promise.resolve();
  let subscriptions = [];

  /** Updates run one at a time, and a superseded one is skipped, so LIVE never outlasts talk. */
  const requestStatus = status => {
    requestedStatus = status;
    pendingUpdate = pendingUpdate
      .then(
        () =>
          status === requestedStatus && backgroundService.showStatus(status),
      )
      .catch(crashReporter.captureError);
  };

  const updateStatus = () => {
    const status = getStatus();
    if (!shallow(status, requestedStatus)) {
      requestStatus(status);
    }
  };

  return {
    start() {
      subscriptions = [
        ...[useSessionStore, useAudioStore, useTalkStore].map(store =>
          store.subscribe(updateStatus),
        ),
        // Restores a service that failed to start, and a notification that the user dismissed.
        appState.subscribe(
          ({isActive}) => isActive && requestStatus(getStatus()),
        ),
      ];
      updateStatus();
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      requestedStatus = null;
      pendingUpdate = pendingUpdate
        .then(() => backgroundService.stop())
        .catch(crashReporter.captureError);
    },
  };
};
