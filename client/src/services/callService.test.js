import {ServerEvent} from '@cuedial/protocol';
import {createFakePlatform} from '../../testing/fakePlatform';
import {createFakeRealtime} from '../../testing/fakeRealtime';
import {createKey, createPanel} from '../../testing/panelFixtures';
import {useCallStore} from '../stores/callStore';
import {usePanelStore} from '../stores/panelStore';
import {createCallService} from './callService';

let realtime, showNotice, calls;

const receiveCall = keyId =>
  realtime.emitEvent(ServerEvent.CALL, {
    fromUserId: 'director',
    keyIds: [keyId],
  });

const listFlashingKeyIds = () =>
  Object.keys(useCallStore.getState().callsByKeyId);

beforeEach(() => {
  jest.useFakeTimers();
  usePanelStore.setState({
    panel: createPanel([createKey('PROD'), createKey('CAMS')]),
  });
  realtime = createFakeRealtime();
  showNotice = jest.fn();
  calls = createCallService({
    platform: createFakePlatform(),
    realtime,
    notices: {showNotice},
  });
});

afterEach(() => calls.stop());

test('a key flashes for 5 s after its last call', () => {
  receiveCall('PROD');
  receiveCall('CAMS');
  jest.advanceTimersByTime(3000);
  receiveCall('CAMS');
  jest.advanceTimersByTime(4999);
  expect(listFlashingKeyIds()).toEqual(['CAMS']);

  jest.advanceTimersByTime(1);
  expect(listFlashingKeyIds()).toEqual([]);
});

test('a call shows a notice unless its key is visible', () => {
  calls.registerKeyDisplay(keyId => keyId === 'PROD');
  receiveCall('PROD');
  expect(showNotice).not.toHaveBeenCalled();

  receiveCall('CAMS');
  expect(showNotice).toHaveBeenCalledTimes(1);
});

test('a call that cannot be sent is reported', async () => {
  realtime.setConnected(false);
  await calls.sendCall('PROD');
  expect(showNotice).toHaveBeenCalledWith({
    title: 'Could not call PROD',
    detail: 'Server not reachable',
    tone: 'error',
  });
});
