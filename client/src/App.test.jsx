import 'react-native-gesture-handler/jestSetup';
import {ServerEvent} from '@cuedial/protocol';
import {afterEach, expect, jest, test} from '@jest/globals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {Dimensions, Platform} from 'react-native';
import {io} from 'socket.io-client';
import {v4 as createUuid} from 'uuid';
import {createFakePlatform} from '../testing/fakePlatform';
import {
  PRESENCE_SNAPSHOT,
  answerHttpRequest,
  createFakePeerConnection,
} from '../testing/fakeServer';
import {createFakeSocket} from '../testing/fakeSocket';
import App from './App';

jest.mock('socket.io-client', () => ({io: jest.fn()}));
jest.setTimeout(120_000);

const FRAME = {x: 0, y: 0, width: 390, height: 844};
const INSETS = {top: 47, left: 0, right: 0, bottom: 34};

/** Android throws for an `accessibilityRole` that it does not know, such as `heading` or `img`. */
const ANDROID_ROLES = ['button', 'link', 'radio', 'tab'];

const findHostNodes = predicate =>
  screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && predicate(node),
  );

/** Each predicate matches something that works in a browser and fails on a phone. */
const DEFECT_PREDICATES = {
  'string outside Text': ({type, children}) =>
    type !== 'Text' && children.some(child => typeof child === 'string'),
  'unknown accessibilityRole': ({props: {accessibilityRole}}) =>
    accessibilityRole && !ANDROID_ROLES.includes(accessibilityRole),
  'fractional accessibilityValue': ({props}) =>
    !Number.isInteger(props.accessibilityValue?.now ?? 0),
  'native button, which conflicts with a held talk key on iOS': ({type}) =>
    type === 'RNGestureHandlerButton',
};

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(500));

/** The test renderer has no layout pass, and the keys render only once their area is measured. */
const measureViews = () =>
  act(() =>
    findHostNodes(({type, props}) => type === 'View' && props.onLayout).forEach(
      ({props}) => props.onLayout({persist() {}, nativeEvent: {layout: FRAME}}),
    ),
  );

const activateControl = async (role, name) => {
  fireEvent(screen.getByRole(role, {name}), 'accessibilityTap');
  await advanceTime();
  measureViews();
};

const expectValidScreen = text => {
  expect(screen.getAllByText(text)).not.toHaveLength(0);
  const defects = Object.entries(DEFECT_PREDICATES).flatMap(
    ([description, predicate]) =>
      findHostNodes(predicate).map(({type}) => `${type}: ${description}`),
  );
  expect(defects).toEqual([]);
};

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])(
  'every screen renders with native components when Platform.OS is %s',
  async operatingSystem => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    jest.replaceProperty(axios.defaults, 'adapter', answerHttpRequest);
    const logError = jest.spyOn(console, 'error');
    io.mockImplementation(createFakeSocket);
    Dimensions.set({window: {...FRAME, scale: 3, fontScale: 1}});
    const platform = createFakePlatform();
    platform.webrtc.createPeerConnection.mockImplementation(
      createFakePeerConnection,
    );

    render(<App platform={platform} />);
    const [insetsProvider] = findHostNodes(({props}) => props.onInsetsChange);
    fireEvent(insetsProvider, 'insetsChange', {
      nativeEvent: {frame: FRAME, insets: INSETS},
    });
    await advanceTime();
    expectValidScreen('Connect to your intercom server');

    fireEvent.changeText(
      screen.getByLabelText('Server address'),
      'studio.test',
    );
    await activateControl('button', 'Connect');
    expectValidScreen('Studio A');

    fireEvent.changeText(screen.getByLabelText('Username'), 'host');
    fireEvent.changeText(screen.getByLabelText('Password'), createUuid());
    await activateControl('button', 'Sign in');
    const socket = io.mock.results.at(-1).value;
    act(() => {
      socket.acceptHandshake();
      socket.emitServerEvent(ServerEvent.PRESENCE_UPDATE, PRESENCE_SNAPSHOT);
    });
    await advanceTime();
    expectValidScreen('Program');

    await activateControl('radio', 'Dial');
    expectValidScreen('Arm a key');

    await activateControl('radio', 'Grid');
    await activateControl('button', 'Talk PROD');
    expectValidScreen('LIVE');
    const microphoneTrack =
      await platform.webrtc.openMicrophone.mock.results[0].value;
    expect(microphoneTrack.enabled).toBe(true);

    await activateControl('tab', 'Chat');
    expectValidScreen('Production');
    await activateControl('button', 'Production, 1 unread');
    expectValidScreen('Stand by');
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();

    await activateControl('tab', 'Presence');
    expectValidScreen('Director');

    await activateControl('tab', 'Settings');
    await activateControl('radio', 'On');
    expectValidScreen('Threshold');

    await activateControl('button', 'Sign out');
    expectValidScreen('Ask your administrator for an account');
    expect(microphoneTrack.enabled).toBe(false);
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    // The count would include an animation that the last render started, and queued microtasks.
    await advanceTime();
    jest.runAllTicks();
    expect(jest.getTimerCount()).toBe(0);
    expect(platform.crashReporter.captureError).not.toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  },
);
