import {useEffect, useState} from 'react';
import {DEMO_PASSWORD, DEMO_SHOW} from '../../seed/demoShow';
import {buildDevicePath} from '../deviceUrl';
import {updateDevice} from './previewStore';
import {SERVER_URL} from './serverAddresses';

const isDemoAccount = username =>
  DEMO_SHOW.users.some(user => user.username === username);

const createLaunch = ({id, toneFrequencyHz}, username) => ({
  key: crypto.randomUUID(),
  path: buildDevicePath(id, {
    hardware: {toneFrequencyHz},
    account: username && {
      serverUrl: SERVER_URL,
      username,
      password: DEMO_PASSWORD,
    },
  }),
});

/** Drives the iframe of `device`. `phone` is the frame's `cuedialDevice` once it has loaded. */
export const useDeviceFrame = device => {
  const [launch, setLaunch] = useState(() =>
    createLaunch(device, device.username),
  );
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    phone?.hardware.setState({isSpeakerMuted: device.isSpeakerMuted});
  }, [phone, device.isSpeakerMuted]);

  useEffect(
    () =>
      phone?.indicators.subscribe(({username}, previous) => {
        if (username !== previous.username) {
          updateDevice(device.id, {
            username: isDemoAccount(username) ? username : null,
          });
        }
      }),
    [phone, device.id],
  );

  return {
    launch,
    phone,
    launchApp: username => setLaunch(createLaunch(device, username)),
    handleLoad: event => setPhone(event.target.contentWindow.cuedialDevice),
  };
};
