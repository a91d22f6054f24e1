import {useSessionStore} from '../../stores/sessionStore';

/** Records each session state for crash reports. */
export const createConnectionBreadcrumbService = ({platform}) => {
  const {addConnectionBreadcrumb} = platform.crashReporter;
  let unsubscribeSession = null;

  return {
    start() {
      addConnectionBreadcrumb(useSessionStore.getState().state);
      unsubscribeSession = useSessionStore.subscribe(({state}, previous) => {
        if (state !== previous.state) {
          addConnectionBreadcrumb(state);
        }
      });
    },

    stop: () => unsubscribeSession(),
  };
};
