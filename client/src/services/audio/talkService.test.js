import {
  ErrorCode,
  ProtocolError,
  ServerEvent,
  TalkRevokedReason,
} from '@cuedial/protocol';
import {createKey} from '../../../testing/panelFixtures';
import {startTalkHarness} from '../../../testing/talkHarness';
import {ClosureReason} from '../../domain/closureReason';
import {useAudioStore} from '../../stores/audioStore';
import {useTalkStore} from '../../stores/talkStore';
import {STOP_GRACE_MS} from './talkTransmitter';

let harness;
let talk;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await startTalkHarness([createKey('PROD'), createKey('CAMS')]);
  talk = harness.talk;
});

afterEach(() => harness.close());

test('a press opens the microphone without waiting for the server', () => {
  talk.pressControl('PROD');
  expect(harness.isMicrophoneOpen()).toBe(true);
  expect(harness.getPendingTalkRequests()).toMatchObject([
    {eventName: 'talk:start', payload: {keyIds: ['PROD'], panelVersion: 1}},
  ]);
});

test('a closed microphone stays closed until the previous stop is acknowledged', async () => {
  talk.pressControl('PROD');
  talk.cancelControl('PROD');
  talk.pressControl('CAMS');
  expect(harness.isMicrophoneOpen()).toBe(false);
  await harness.acknowledgeRequests();
  expect(harness.isMicrophoneOpen()).toBe(true);
});

test('an open microphone mutes while a stop is overdue', async () => {
  talk.toggleControl('PROD');
  talk.pressControl('CAMS');
  talk.cancelControl('CAMS');
  jest.advanceTimersByTime(STOP_GRACE_MS - 1);
  expect(harness.isMicrophoneOpen()).toBe(true);
  jest.advanceTimersByTime(1);
  expect(harness.isMicrophoneOpen()).toBe(false);
  await harness.acknowledgeRequests();
  expect(harness.isMicrophoneOpen()).toBe(true);
});

test('a stop that fails drops the socket instead of reopening the microphone', async () => {
  talk.toggleControl('PROD');
  talk.pressControl('CAMS');
  talk.cancelControl('CAMS');
  harness
    .getPendingTalkRequests()
    .at(-1)
    .reject(new ProtocolError(ErrorCode.UNAVAILABLE, 'Timeout'));
  await jest.advanceTimersByTimeAsync(0);
  expect(harness.realtime.isConnected()).toBe(false);
  expect(harness.isMicrophoneOpen()).toBe(false);
});

test.each([
  [ClosureReason.CONNECTION_LOST, () => harness.setOnline(false)],
  [ClosureReason.PANEL_CHANGED, () => harness.publishKeys([createKey('CAMS')])],
  [
    ClosureReason.AUDIO_INTERRUPTED,
    () => useAudioStore.setState({isInterrupted: true}),
  ],
  [
    ClosureReason.ADMINISTRATOR,
    () =>
      harness.realtime.emitEvent(ServerEvent.TALK_REVOKED, {
        reason: TalkRevokedReason.ADMINISTRATOR,
      }),
  ],
  [
    ClosureReason.REFUSED,
    () =>
      harness
        .getPendingTalkRequests()[0]
        .reject(new ProtocolError(ErrorCode.FORBIDDEN, 'Refused')),
  ],
  [
    ClosureReason.MICROPHONE_UNAVAILABLE,
    () => {
      harness.platform.permissions.checkMicrophone.mockResolvedValue(false);
      harness.platform.appState.emitEvent({isActive: true});
    },
  ],
])(
  'a safety closure suspends VOX and is announced once: %s',
  async (reason, causeClosure) => {
    talk.resumeVox();
    talk.toggleControl('PROD');
    await causeClosure();
    await jest.advanceTimersByTimeAsync(0);
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(useTalkStore.getState()).toMatchObject({
      openKeyIds: [],
      isVoxSuspended: true,
    });
    expect(harness.platform.playVibration).toHaveBeenCalledTimes(1);
    expect(harness.notices.showNotice.mock.calls).toMatchObject([
      [{detail: reason}],
    ]);
  },
);

test('the closure notice is hidden when the microphone opens again', () => {
  const hideNotice = jest.fn();
  harness.notices.showNotice.mockReturnValue(hideNotice);
  talk.toggleControl('PROD');
  talk.closeForSafety(ClosureReason.ADMINISTRATOR);
  expect(hideNotice).not.toHaveBeenCalled();

  talk.pressControl('PROD');

  expect(hideNotice).toHaveBeenCalled();
});

test('the Stop button closes talk without a release tail or a notice', () => {
  talk.toggleControl('PROD');
  talk.stopTalk();
  expect(harness.getPendingTalkRequests().at(-1).payload).toEqual({
    keyIds: ['PROD'],
    immediate: true,
  });
  expect(harness.notices.showNotice).not.toHaveBeenCalled();
});

test('going to the background releases a hold and keeps a latch', () => {
  talk.toggleControl('PROD');
  talk.pressControl('CAMS');
  harness.platform.appState.emitEvent({isActive: false});
  expect(useTalkStore.getState().openKeyIds).toEqual(['PROD']);
});

test('a long press whose press and release arrive together does not latch', () => {
  talk.pressControl('PROD');
  talk.releaseControl('PROD', {isLongPress: true});
  expect(useTalkStore.getState().openKeyIds).toEqual([]);
});
