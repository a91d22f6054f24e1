import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** One note of a chord for each device, so that talkers can be told apart. */
const TONE_FREQUENCIES_HZ = [440, 660, 550, 330, 880, 740];

export const MAX_DEVICE_COUNT = TONE_FREQUENCIES_HZ.length;

/** `username` is the demo account that the device signs in to when the page loads. */
const createDevice = (otherDevices, options) => ({
  id: crypto.randomUUID(),
  size: 'phone',
  toneFrequencyHz: TONE_FREQUENCIES_HZ.find(frequencyHz =>
    otherDevices.every(device => device.toneFrequencyHz !== frequencyHz),
  ),
  isSpeakerMuted: false,
  username: null,
  ...options,
});

const createInitialState = () => {
  const director = createDevice([], {
    username: 'director',
    isSpeakerMuted: true,
  });
  const host = createDevice([director], {username: 'host'});
  return {devices: [director, host]};
};

export const usePreviewStore = create(
  persist(createInitialState, {
    name: 'preview',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

const setDevices = computeDevices =>
  usePreviewStore.setState(({devices}) => ({devices: computeDevices(devices)}));

export const addDevice = () =>
  setDevices(devices => [...devices, createDevice(devices)]);

export const updateDevice = (deviceId, changes) =>
  setDevices(devices =>
    devices.map(device =>
      device.id === deviceId ? {...device, ...changes} : device,
    ),
  );

/** A new id selects empty storage, as after a fresh install. */
export const resetDevice = deviceId =>
  updateDevice(deviceId, {id: crypto.randomUUID(), username: null});

export const removeDevice = deviceId =>
  setDevices(devices => devices.filter(device => device.id !== deviceId));
