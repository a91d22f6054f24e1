import {AudioRoute} from '../../domain/audioRoute';

export const ROUTE_APPEARANCES = {
  [AudioRoute.SPEAKER]: {icon: 'volume-high', text: 'Speaker'},
  [AudioRoute.WIRED]: {icon: 'headset', text: 'Headset'},
  [AudioRoute.BLUETOOTH]: {icon: 'bluetooth-audio', text: 'Bluetooth'},
};
