import {createEventChannel} from './eventChannel';

const selectHeadset = ({headset, isBluetoothOn}) =>
  headset === 'bluetooth' && !isBluetoothOn ? null : headset;

/** Like a phone, it switches to a headset that connects, and to the loudspeaker when that is gone. */
export const createAudioSession = hardware => {
  const {emitEvent, subscribe} = createEventChannel();
  let subscriptions = [];

  const applyRoute = requestedRoute => {
    const headset = selectHeadset(hardware.getState());
    const availableRoutes = headset ? ['speaker', headset] : ['speaker'];
    const route = availableRoutes.includes(requestedRoute)
      ? requestedRoute
      : availableRoutes.at(-1);
    emitEvent({type: 'routeChanged', route, availableRoutes});
  };

  const stop = () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  };

  return {
    subscribe,
    start: async () => {
      stop();
      subscriptions = [
        hardware.subscribe(selectHeadset, applyRoute, {fireImmediately: true}),
        hardware.subscribe(
          state => state.hasPhoneCall,
          hasPhoneCall =>
            emitEvent({
              type: hasPhoneCall ? 'interruptionBegan' : 'interruptionEnded',
            }),
        ),
      ];
    },
    stop,
    selectRoute: async route => applyRoute(route),
    reactivateSession: async () => !hardware.getState().hasPhoneCall,
  };
};
