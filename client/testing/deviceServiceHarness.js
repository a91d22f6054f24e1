import {afterEach, jest} from '@jest/globals';
import {useSessionStore} from '../src/stores/sessionStore';
import {updateSettings} from '../src/stores/settingsStore';
import {createKey} from './panelFixtures';
import {startTalkHarness} from './talkHarness';

let closeHarness = null;

afterEach(() => closeHarness());

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/**
 * Starts one device service beside the real talk service, on fake timers, with the keys PROD
 * (armed) and CAMS. Both stop when the test ends.
 */
export const startDeviceService = async (
  createService,
  {role = 'crew', settings = {}, media} = {},
) => {
  jest.useFakeTimers();
  const harness = await startTalkHarness([
    createKey('PROD'),
    createKey('CAMS'),
  ]);
  harness.realtime.sendRequest = async () => ({ok: true});
  harness.panel.toggleArmed('PROD');
  useSessionStore.setState({user: {role}, serverProfile: {name: 'Studio A'}});
  updateSettings(settings);

  const service = createService({...harness, media});
  const runningServices = [service];
  const stopService = () => runningServices.pop()?.stop();
  closeHarness = () => {
    stopService();
    harness.close();
  };
  service.start();
  await advanceTime();
  return {...harness, service, stopService};
};
