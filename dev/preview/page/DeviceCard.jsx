import {mdiClose, mdiDeleteOutline, mdiRestart} from '@mdi/js';
import AccountControls from './AccountControls';
import AudioControls from './AudioControls';
import DeviceScreen from './DeviceScreen';
import IconButton from './IconButton';
import PhoneControls from './PhoneControls';
import {removeDevice, resetDevice, updateDevice} from './previewStore';
import {SCREEN_SIZES} from './screenSizes';
import SystemOverlay from './SystemOverlay';
import {useDeviceFrame} from './useDeviceFrame';

const DeviceCard = ({device, name, hasOtherDevices}) => {
  const {launch, phone, launchApp, handleLoad} = useDeviceFrame(device);
  return (
    <section className="device" aria-label={name}>
      <DeviceScreen
        size={SCREEN_SIZES[device.size]}
        hasOtherDevices={hasOtherDevices}>
        <iframe
          key={launch.key}
          src={launch.path}
          title={name}
          onLoad={handleLoad}
        />
        {phone && <SystemOverlay phone={phone} />}
      </DeviceScreen>
      <aside className="controls">
        <div className="control-row">
          <select
            aria-label="Screen size"
            value={device.size}
            onChange={event =>
              updateDevice(device.id, {size: event.target.value})
            }>
            {Object.entries(SCREEN_SIZES).map(([size, {label}]) => (
              <option key={size} value={size}>
                {label}
              </option>
            ))}
          </select>
          <IconButton
            label="Restart the app"
            icon={mdiRestart}
            onClick={() => launchApp(null)}
          />
          <IconButton
            label="Reinstall the app"
            icon={mdiDeleteOutline}
            onClick={() => resetDevice(device.id)}
          />
          {hasOtherDevices && (
            <IconButton
              label="Remove this device"
              icon={mdiClose}
              onClick={() => removeDevice(device.id)}
            />
          )}
        </div>
        {phone && (
          <>
            <AccountControls phone={phone} onSignIn={launchApp} />
            <AudioControls phone={phone} device={device} />
            <PhoneControls phone={phone} />
          </>
        )}
      </aside>
    </section>
  );
};

export default DeviceCard;
