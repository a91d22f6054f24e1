import {parseDeviceUrl} from '../deviceUrl';
import {createBrowserPlatform} from './createBrowserPlatform';
import {createHardwareStore} from './hardwareStore';
import {createIndicatorStore} from './indicatorStore';
import {createAudioGraph} from './standIns/audioGraph';
import {installNetworkLink} from './standIns/networkLink';

const {deviceId, account, hardware: initialHardware} = parseDeviceUrl(location);
history.replaceState(null, '', location.pathname + location.search);

const hardware = createHardwareStore(deviceId);
hardware.setState({...initialHardware});
const indicators = createIndicatorStore();
const audioGraph = createAudioGraph({hardware, indicators});
const platform = createBrowserPlatform({
  deviceId,
  hardware,
  indicators,
  audioGraph,
});

// The preview page and the browser tests control the device through this object.
window.cuedialDevice = {hardware, indicators, audioGraph, platform};

// Socket.IO keeps the WebSocket constructor that it finds on import, so the app loads second.
installNetworkLink(hardware);
import('./launchApp').then(({launchApp}) =>
  launchApp({platform, indicators, account}),
);
