import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {appState} from './appState';

// React Native's own AppState runs. Payloads are those of RCTAppState.mm and AppStateModule.kt.
jest.unmock('react-native/Libraries/AppState/AppState');
NativeModules.AppState = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({initialAppState: 'active'}),
  getCurrentAppState: jest.fn(),
};

const collectActivity = (platformName, eventName, payloads) => {
  Platform.OS = platformName;
  const values = [];
  const unsubscribe = appState.subscribe(({isActive}) => values.push(isActive));
  payloads.forEach(payload => DeviceEventEmitter.emit(eventName, payload));
  unsubscribe();
  DeviceEventEmitter.emit(eventName, payloads[0]);
  return values;
};

test('on iOS only the active state is active, and the unsupported focus event is not requested', () => {
  const payloads = ['inactive', 'background', 'active'].map(state => ({
    app_state: state,
  }));
  expect(collectActivity('ios', 'appStateDidChange', payloads)).toEqual([
    false,
    false,
    true,
  ]);
  expect(NativeModules.AppState.addListener).not.toHaveBeenCalledWith(
    'appStateFocusChange',
  );
});

test('on Android the app is inactive without the window focus', () => {
  expect(
    collectActivity('android', 'appStateFocusChange', [false, true]),
  ).toEqual([false, true]);
});
