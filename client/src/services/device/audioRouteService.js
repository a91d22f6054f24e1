import {isHeadsetMissing, resolveRouteChange} from '../../domain/audioRoute';
import {ClosureReason} from '../../domain/closureReason';
import {useAudioStore} from '../../stores/audioStore';
import {useSessionStore} from '../../stores/sessionStore';
import {updateSettings, useSettingsStore} from '../../stores/settingsStore';

/** Android lists a connected Bluetooth headset only some time after its audio session starts. */
const ENUMERATION_WINDOW_MS = 3000;

const isTalent = () => useSessionStore.getState().user?.role === 'talent';
const getPreferredRoute = () => useSettingsStore.getState().route;
const shouldMuteOutput = route =>
  isTalent() && isHeadsetMissing({route, preferredRoute: getPreferredRoute()});

/**
 * Keeps audio on the preferred route. A lost headset closes talk, and mutes a talent's output until
 * a headset returns or they select the loudspeaker.
 */
export const createAudioRouteService = ({platform, talk}) => {
  const {audioSession, crashReporter} = platform;
  let enumerationEndMs = null;
  let subscriptions = [];

  const applyPreferredRoute = () => {
    const {route, availableRoutes, isInterrupted} = useAudioStore.getState();
    const preferredRoute = getPreferredRoute();
    // During an interruption the request would reroute the user's phone call.
    if (
      !isInterrupted &&
      preferredRoute !== route &&
      availableRoutes.includes(preferredRoute)
    ) {
      audioSession
        .selectRoute(preferredRoute)
        .catch(crashReporter.captureError);
    }
  };

  const handleRouteChange = ({route, availableRoutes}) => {
    const previous = useAudioStore.getState();
    enumerationEndMs ??= performance.now() + ENUMERATION_WINDOW_MS;
    // A route that the system refuses is reported unchanged, and must not be requested in a loop.
    if (
      route === previous.route &&
      availableRoutes.join() === previous.availableRoutes.join()
    ) {
      return;
    }
    const {preferredRoute, isHeadsetLost} = resolveRouteChange({
      previous,
      next: {route, availableRoutes},
      preferredRoute: getPreferredRoute(),
      isEnumerating:
        previous.isInterrupted || performance.now() < enumerationEndMs,
      isTalent: isTalent(),
    });
    if (isHeadsetLost) {
      talk.closeForSafety(ClosureReason.HEADSET_DISCONNECTED);
    }
    updateSettings({route: preferredRoute});
    useAudioStore.setState({
      route,
      availableRoutes,
      isOutputMuted: shouldMuteOutput(route),
    });
    applyPreferredRoute();
  };

  const updateOutputMute = () => {
    const {route, isOutputMuted} = useAudioStore.getState();
    if (isOutputMuted !== shouldMuteOutput(route)) {
      useAudioStore.setState({isOutputMuted: !isOutputMuted});
    }
  };

  return {
    selectRoute(route) {
      updateSettings({route});
      updateOutputMute();
      applyPreferredRoute();
    },

    start() {
      enumerationEndMs = null;
      updateOutputMute();
      subscriptions = [
        audioSession.subscribe(
          event => event.type === 'routeChanged' && handleRouteChange(event),
        ),
        useSessionStore.subscribe(updateOutputMute),
        useAudioStore.subscribe(({isInterrupted}, previous) => {
          if (previous.isInterrupted && !isInterrupted) {
            enumerationEndMs = performance.now() + ENUMERATION_WINDOW_MS;
            applyPreferredRoute();
          }
        }),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      const {route, availableRoutes} = useAudioStore.getInitialState();
      // isOutputMuted stays until the next start, because the outputs may still be open.
      useAudioStore.setState({route, availableRoutes});
    },
  };
};
