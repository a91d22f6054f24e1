import {NativeEventEmitter, NativeModules} from 'react-native';
import {AudioRoute} from '../domain/audioRoute';
import {combineSubscriptions} from './subscriptions';

/**
 * iOS lists every available input but only the current output. Headphones without a microphone are
 * therefore invisible while the loudspeaker is selected, and are remembered until a removal.
 */
function createRouteParser() {
  let hasOutputOnlyHeadphones = false;

  return ({outputRoute, inputRoutes, isDeviceRemoved}) => {
    if (outputRoute === AudioRoute.WIRED) {
      hasOutputOnlyHeadphones = !inputRoutes.includes(AudioRoute.WIRED);
    } else if (isDeviceRemoved) {
      hasOutputOnlyHeadphones = false;
    }
    return {
      type: 'routeChanged',
      route: outputRoute,
      availableRoutes: Object.values(AudioRoute).filter(
        route =>
          [AudioRoute.SPEAKER, outputRoute, ...inputRoutes].includes(route) ||
          (route === AudioRoute.WIRED && hasOutputOnlyHeadphones),
      ),
    };
  };
}

/** Wraps ios/Cuedial/AudioSessionModule.m. */
export function createAudioSession() {
  const {AudioSessionModule} = NativeModules;
  const emitter = new NativeEventEmitter(AudioSessionModule);

  return {
    start: () => AudioSessionModule.start(),
    stop: () => AudioSessionModule.stop(),
    selectRoute: route => AudioSessionModule.selectRoute(route),
    reactivateSession: () => AudioSessionModule.reactivateSession(),

    subscribe(listener) {
      const parseRoute = createRouteParser();
      return combineSubscriptions([
        emitter.addListener('audioSessionStateChanged', listener),
        emitter.addListener('audioSessionRouteChanged', ports =>
          listener(parseRoute(ports)),
        ),
      ]);
    },
  };
}
