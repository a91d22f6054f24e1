import {AppRegistry, AppState, NativeModules, Platform} from 'react-native';

jest.mock('./permissions', () => ({requestNotificationAccess: jest.fn()}));

// Notifee's JavaScript runs, so its validators check every option.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeModule;
Platform.OS = 'android';
const taskProviders = {};
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => (taskProviders[name] = provider));
const {createBackgroundService} = require('./backgroundService.android');

const MEDIA_PLAYBACK_TYPE = 2;
const MICROPHONE_TYPE = 128;
const STATUS = {
  title: 'Online',
  text: 'Studio A',
  isLive: false,
  hasMicrophoneAccess: true,
};

const getNotification = () =>
  nativeModule.displayNotification.mock.lastCall?.[0];
let service;

const showStatus = status =>
  Promise.all([service.showStatus(status), jest.runAllTimersAsync()]);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  service = createBackgroundService();
});

test('requests the microphone service type only with microphone access', async () => {
  await showStatus({...STATUS, hasMicrophoneAccess: false});
  const {id, android} = getNotification();
  expect(android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [MEDIA_PLAYBACK_TYPE],
  });

  await showStatus(STATUS);
  expect(getNotification()).toMatchObject({
    id,
    android: {foregroundServiceTypes: [MEDIA_PLAYBACK_TYPE, MICROPHONE_TYPE]},
  });
});

test('starts only while the app is visible, and then updates from the background', async () => {
  AppState.currentState = 'background';
  const shown = service.showStatus(STATUS);
  await jest.advanceTimersByTimeAsync(0);
  expect(getNotification()).toBeUndefined();

  Object.fromEntries(AppState.addEventListener.mock.calls).change('active');
  await Promise.all([shown, jest.runAllTimersAsync()]);
  await showStatus({...STATUS, title: 'LIVE', isLive: true});
  expect(getNotification()).toMatchObject({
    title: 'LIVE',
    android: {colorized: true},
  });
});

test("consecutive updates stay below Android's limit of five a second", async () => {
  const startMs = Date.now();
  await showStatus(STATUS);
  expect(Date.now() - startMs).toBeGreaterThan(200);
});

test('a key label stays text in the HTML body', async () => {
  await showStatus({...STATUS, text: '<b>A&B'});
  expect(getNotification().body).toBe('&lt;b>A&amp;B');
});

test('the service task stays pending, and stop ends the service', async () => {
  const runTask =
    taskProviders['app.notifee.foreground-service-headless-task']();
  const onSettled = jest.fn();
  runTask({notification: {}}).finally(onSettled);
  await jest.runAllTimersAsync();
  expect(onSettled).not.toHaveBeenCalled();

  await service.stop();
  expect(nativeModule.stopForegroundService).toHaveBeenCalled();
});
