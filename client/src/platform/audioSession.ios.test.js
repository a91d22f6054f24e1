import {readFileSync} from 'node:fs';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createAudioSession} from './audioSession.ios';

// Method and event names come from the native source, so that a rename on either side fails here.
const nativeSource = readFileSync(
  require.resolve('../../ios/Cuedial/AudioSessionModule.m'),
  'utf8',
);
const findNames = pattern => [
  ...new Set([...nativeSource.matchAll(pattern)].map(([, name]) => name)),
];
const [stateEvent] = findNames(/kStateEvent = @"(\w+)"/g);
const [routeEvent] = findNames(/kRouteEvent = @"(\w+)"/g);

NativeModules.AudioSessionModule = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    ...findNames(/RCT_EXPORT_METHOD\((\w+)/g),
  ].map(name => [name, jest.fn(async () => true)]),
);
const audioSession = createAudioSession();
let listener;
let unsubscribe;

const emitRoute = (outputRoute, inputRoutes, isDeviceRemoved = false) => {
  DeviceEventEmitter.emit(routeEvent, {
    outputRoute,
    inputRoutes,
    isDeviceRemoved,
  });
  return listener.mock.lastCall?.[0];
};

beforeEach(() => {
  listener = jest.fn();
  unsubscribe = audioSession.subscribe(listener);
});
afterEach(() => unsubscribe());

test('calls only methods that the native module exports', async () => {
  await audioSession.start();
  await audioSession.selectRoute('wired');
  expect(await audioSession.reactivateSession()).toBe(true);
  audioSession.stop();
  expect(NativeModules.AudioSessionModule.selectRoute).toHaveBeenCalledWith(
    'wired',
  );
});

test('forwards each state that the native module sends', () => {
  findNames(/sendState:@"(\w+)"/g).forEach(type =>
    DeviceEventEmitter.emit(stateEvent, {type}),
  );
  expect(listener.mock.calls.map(([{type}]) => type)).toEqual([
    'interruptionBegan',
    'interruptionEnded',
    'mediaReset',
  ]);
});

test('lists the loudspeaker and the routes of the available inputs', () => {
  expect(emitRoute('wired', ['bluetooth', 'wired'])).toEqual({
    type: 'routeChanged',
    route: 'wired',
    availableRoutes: ['speaker', 'wired', 'bluetooth'],
  });
  expect(emitRoute('speaker', []).availableRoutes).toEqual(['speaker']);
});

test('remembers headphones without a microphone until a device is removed', () => {
  emitRoute('wired', ['speaker']);
  expect(emitRoute('speaker', ['speaker']).availableRoutes).toContain('wired');
  expect(emitRoute('speaker', ['speaker'], true).availableRoutes).toEqual([
    'speaker',
  ]);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  expect(emitRoute('wired', [])).toBeUndefined();
});
