import 'react-native-gesture-handler/jestSetup';
import {REPLY_KEY_ID} from '@cuedial/protocol';
import {describe, expect, jest, test} from '@jest/globals';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {createKey, createProgramKey} from '../../testing/panelFixtures';
import {renderPanelScreen} from '../../testing/renderPanelScreen';
import LevelMeter from '../components/common/LevelMeter';
import {useKeyStatus} from '../hooks/useKeyStatus';
import {useAudioStore} from '../stores/audioStore';
import {useCallStore} from '../stores/callStore';
import {useLevelStore} from '../stores/levelStore';
import {usePanelStore} from '../stores/panelStore';
import {usePresenceStore} from '../stores/presenceStore';
import {useSessionStore} from '../stores/sessionStore';
import {updateSettings} from '../stores/settingsStore';
import {useTalkStore} from '../stores/talkStore';

// Spies that count renders: every tile and segment calls `useKeyStatus` once per render.
jest.mock('../hooks/useKeyStatus', () => ({
  useKeyStatus: jest.fn(
    jest.requireActual('../hooks/useKeyStatus').useKeyStatus,
  ),
}));
jest.mock('../components/common/LevelMeter', () => jest.fn(() => null));

jest.setTimeout(60_000);

const FULL_PANEL_KEYS = Array.from({length: 64}, (_, index) =>
  createKey(`K${index + 1}`),
);

const createDirectKey = (id, targetUserId) =>
  createKey(id, {type: 'direct', targetChannelIds: [], targetUserId});

const setTally = (keyId, tally) =>
  act(() =>
    usePanelStore.setState(({tallyByKeyId}) => ({
      tallyByKeyId: {...tallyByKeyId, [keyId]: {talkerIds: [], ...tally}},
    })),
  );

const setOnline = (userId, online) =>
  act(() =>
    usePresenceStore.setState(({usersById}) => ({
      usersById: {...usersById, [userId]: {...usersById[userId], online}},
    })),
  );

const holdKey = keyId =>
  act(() => useTalkStore.setState({holds: {[keyId]: {}}, openKeyIds: [keyId]}));

const listRenderedKeyIds = applyChange => {
  useKeyStatus.mockClear();
  applyChange();
  return [...new Set(useKeyStatus.mock.calls.map(([key]) => key.id))];
};

const getTileText = (label, text) =>
  within(screen.getByTestId(`key-${label}`)).getByText(text);

describe('rendering a panel of 64 keys', () => {
  test.each(['grid', 'dial'])(
    'a change renders only its own key on the %s',
    layout => {
      renderPanelScreen(FULL_PANEL_KEYS, {layout});

      expect(
        listRenderedKeyIds(() => setTally('K2', {talkerIds: ['camera']})),
      ).toEqual(['K2']);
      expect(listRenderedKeyIds(() => holdKey('K3'))).toEqual(['K3']);
      expect(listRenderedKeyIds(() => setOnline('host', false))).toEqual([]);
    },
  );

  test('a level change renders one meter and no key', () => {
    renderPanelScreen(FULL_PANEL_KEYS);
    LevelMeter.mockClear();

    const renderedKeyIds = listRenderedKeyIds(() =>
      act(() => useLevelStore.setState({levelByKeyId: {K40: 0.5}})),
    );

    expect(renderedKeyIds).toEqual([]);
    expect(LevelMeter.mock.calls.map(([{level}]) => level)).toEqual([0.5]);
  });
});

describe('key status', () => {
  test('tally names two talkers and counts more', () => {
    renderPanelScreen([createKey('PROD')]);

    setTally('PROD', {talkerIds: ['camera', 'host']});
    expect(getTileText('PROD', 'Camera, Host')).toBeOnTheScreen();
    setTally('PROD', {talkerIds: ['camera', 'host', 'producer']});
    expect(getTileText('PROD', 'Camera +2')).toBeOnTheScreen();
  });

  test('an IFB key shows online, in use and offline, and no presence while disconnected', () => {
    renderPanelScreen([createDirectKey('HOST', 'host')]);
    expect(getTileText('HOST', 'IFB · online')).toBeOnTheScreen();

    setTally('HOST', {ifbInUse: true});
    expect(getTileText('HOST', 'IFB · in use')).toBeOnTheScreen();
    setTally('HOST', {ifbInUse: false});
    setOnline('host', false);
    expect(getTileText('HOST', 'IFB · offline')).toBeOnTheScreen();
    act(() => useSessionStore.setState({isSocketConnected: false}));
    expect(getTileText('HOST', 'IFB')).toBeOnTheScreen();
  });

  test('an open group key marks its channel and direct members only', () => {
    renderPanelScreen([
      createKey('PROD'),
      createKey('CAMS'),
      createDirectKey('HOST', 'host'),
      createKey('ALL', {
        type: 'group',
        targetChannelIds: ['channel-PROD'],
        targetUserIds: ['host'],
      }),
    ]);
    expect(getTileText('ALL', 'PROD, Host')).toBeOnTheScreen();

    holdKey('ALL');

    expect(getTileText('PROD', 'Via ALL')).toBeOnTheScreen();
    expect(getTileText('HOST', 'Via ALL')).toBeOnTheScreen();
    expect(getTileText('CAMS', 'Partyline')).toBeOnTheScreen();
  });

  test('program keys show a missing signal and the feed limit', () => {
    renderPanelScreen(['A', 'B', 'C', 'D', 'E'].map(createProgramKey));
    setTally('A', {hasSignal: true});
    setTally('E', {hasSignal: true});
    act(() =>
      updateSettings({keySettings: {E: {listening: false, volume: 1}}}),
    );

    expect(getTileText('A', 'Program')).toBeOnTheScreen();
    expect(getTileText('B', 'No signal')).toBeOnTheScreen();
    expect(getTileText('E', 'Off · 4 feeds at most')).toBeOnTheScreen();
  });

  test('a key with neither talk nor listen says so', () => {
    renderPanelScreen([createKey('PROD', {canTalk: false, canListen: false})]);

    expect(getTileText('PROD', 'No audio')).toBeOnTheScreen();
  });

  test('a talk-only key has no meter', () => {
    LevelMeter.mockClear();

    renderPanelScreen([createKey('PROD', {canListen: false})]);

    expect(screen.getByLabelText('Talk PROD')).toBeOnTheScreen();
    expect(LevelMeter).not.toHaveBeenCalled();
  });

  test('a page button reports the keys of its page', () => {
    renderPanelScreen(FULL_PANEL_KEYS.slice(0, 8), {layout: 'dial'});

    act(() => updateSettings({keySettings: {K5: {armed: true}}}));
    holdKey('K6');
    setTally('K7', {talkerIds: ['camera']});
    act(() =>
      useCallStore.setState({callsByKeyId: {K8: {fromUserId: 'host'}}}),
    );

    expect(screen.getByLabelText('Keys 5–8')).toHaveAccessibilityValue({
      text: 'armed, talking, incoming, calling',
    });
    expect(screen.getByLabelText('Keys 1–4')).not.toHaveAccessibilityValue({
      text: /./,
    });
  });
});

test('the dial turns to the page of a focused key, and the focus is cleared', () => {
  const services = renderPanelScreen(FULL_PANEL_KEYS, {layout: 'dial'});

  act(() => usePanelStore.setState({focusedKeyId: 'K42'}));
  expect(screen.getByLabelText('Arm K42')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));
  expect(services.panel.focusKey).toHaveBeenCalledWith(null);
});

test('a focused key switches from the IFB view to a layout with keys', () => {
  const services = renderPanelScreen(
    [createDirectKey('PRODUCER', 'producer')],
    {role: 'talent'},
  );

  act(() => usePanelStore.setState({focusedKeyId: 'PRODUCER'}));

  expect(services.panel.setLayout).toHaveBeenCalledWith('grid');
});

test('the IFB view shows the talker, the ducking and the reply target', () => {
  renderPanelScreen([createProgramKey('PGM')], {role: 'talent'});
  expect(screen.getByText('No signal')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Grid')).toBeNull();

  setTally('PGM', {hasSignal: true});
  setTally(REPLY_KEY_ID, {talkerIds: ['producer']});
  act(() => usePanelStore.setState({duckDb: -15, replyUserId: 'producer'}));

  expect(screen.getByTestId('ifb-talker')).toHaveTextContent(
    /Producer.*is talking to you/,
  );
  expect(screen.getByText('Lowered 15 dB')).toBeOnTheScreen();
  expect(screen.getByText('Reply to Producer')).toBeOnTheScreen();
});

test('Reply and the LIVE bar say when the reply target is offline', () => {
  renderPanelScreen([createProgramKey('PGM')], {role: 'talent'});
  act(() => usePanelStore.setState({replyUserId: 'producer'}));
  expect(screen.getByText('Hold to talk')).toBeOnTheScreen();

  setOnline('producer', false);
  holdKey(REPLY_KEY_ID);

  expect(screen.getByText('Producer is offline')).toBeOnTheScreen();
  expect(screen.getByText('Producer (offline)')).toBeOnTheScreen();
});

test('the IFB view reports no missing signal while disconnected', () => {
  renderPanelScreen([createProgramKey('PGM')], {role: 'talent'});

  act(() => useSessionStore.setState({isSocketConnected: false}));

  expect(screen.queryByText('No signal')).toBeNull();
});

test('VoiceOver and TalkBack activations toggle a talk key', () => {
  const {talk} = renderPanelScreen([createKey('PROD')]);
  const button = screen.getByLabelText('Talk PROD');

  fireEvent(button, 'accessibilityTap');
  fireEvent(button, 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });

  expect(talk.toggleControl.mock.calls).toEqual([['PROD'], ['PROD']]);
});

test.each(['grid', 'dial'])(
  'a listen-only key sends a call on the %s, and a program key cannot',
  layout => {
    const {calls} = renderPanelScreen(
      [createKey('PROD', {canTalk: false}), createProgramKey('PGM')],
      {layout},
    );

    fireEvent(screen.getByLabelText('Call PROD'), 'accessibilityAction', {
      nativeEvent: {actionName: 'longpress'},
    });

    expect(calls.sendCall.mock.calls).toEqual([['PROD']]);
    expect(screen.queryByLabelText('Call PGM')).toBeNull();
  },
);

test('only the paused VOX chip resumes VOX', () => {
  const {talk} = renderPanelScreen([createKey('PROD')]);
  expect(screen.getByLabelText('VOX off')).toBeOnTheScreen();

  act(() => updateSettings({vadEnabled: true}));
  fireEvent.press(screen.getByLabelText('VOX paused'));
  expect(talk.resumeVox).toHaveBeenCalledTimes(1);

  act(() => useTalkStore.setState({isVoxSuspended: false}));
  expect(screen.getByLabelText('VOX on')).toBeOnTheScreen();
});

test('one tap resumes VOX while a notice covers the header', () => {
  const {talk} = renderPanelScreen([createKey('PROD')]);
  act(() => updateSettings({vadEnabled: true}));
  act(() => Toast.show({type: 'warning', text1: 'Microphone closed'}));

  fireEvent.press(screen.getByLabelText('VOX paused'));

  expect(talk.resumeVox).toHaveBeenCalledTimes(1);
});

test('a tap on a notice below the LIVE bar dismisses it and leaves VOX paused', () => {
  const {talk} = renderPanelScreen([createKey('PROD')]);
  act(() => updateSettings({vadEnabled: true}));
  holdKey('PROD');
  act(() => Toast.show({type: 'warning', text1: 'Producer is calling'}));
  expect(screen.getByTestId('notice')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('VOX paused'));

  expect(talk.resumeVox).not.toHaveBeenCalled();
  expect(screen.queryByTestId('notice')).toBeNull();
});

test('the header explains muted output, an interruption and blocked media', () => {
  const {audioRoute} = renderPanelScreen([], {role: 'talent'});

  act(() => useAudioStore.setState({isOutputMuted: true}));
  fireEvent.press(screen.getByLabelText('Use speaker'));
  expect(audioRoute.selectRoute).toHaveBeenCalledWith('speaker');

  act(() => useAudioStore.setState({isInterrupted: true}));
  expect(screen.getByTestId('audio-banner')).toHaveTextContent(/Audio paused/);

  act(() => useSessionStore.setState({isMediaBlocked: true}));
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/UDP port/);
});

test('a failed panel load offers a retry', () => {
  const services = renderPanelScreen([]);

  act(() => usePanelStore.setState({panel: null}));
  expect(screen.getByText('Loading your panel')).toBeOnTheScreen();
  act(() => usePanelStore.setState({hasLoadFailed: true}));
  fireEvent.press(screen.getByLabelText('Try again'));

  expect(services.panel.refreshPanel).toHaveBeenCalledTimes(1);
});
