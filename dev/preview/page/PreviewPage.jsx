import logoUrl from '@cuedial/console/src/assets/logo.svg';
import {mdiOpenInNew, mdiPlus} from '@mdi/js';
import {DEMO_ADMINISTRATOR, DEMO_PASSWORD} from '../../seed/demoShow';
import DeviceCard from './DeviceCard';
import Icon from './Icon';
import {addDevice, MAX_DEVICE_COUNT, usePreviewStore} from './previewStore';
import {CONSOLE_URL, SERVER_URL} from './serverAddresses';

const PreviewPage = () => {
  const devices = usePreviewStore(state => state.devices);
  return (
    <>
      <link rel="icon" href={logoUrl} />
      <header className="page-header">
        <img src={logoUrl} alt="" width="36" height="36" />
        <div>
          <h1>Cuedial preview</h1>
          <p>
            Server <code>{SERVER_URL}</code> · password{' '}
            <code>{DEMO_PASSWORD}</code>
          </p>
        </div>
        <p className="page-hint">
          {CONSOLE_URL ? (
            <>
              As the director, tap <b>HOST</b> in the upper half of the dial and
              hold <b>TALK</b>. The host hears you, and their program dips.
            </>
          ) : (
            'This is the stub server: its data is canned and it relays no audio.'
          )}
        </p>
        {CONSOLE_URL && (
          <a
            className="button"
            href={CONSOLE_URL}
            target="_blank"
            rel="noreferrer"
            title={`Sign in as ${DEMO_ADMINISTRATOR.username}`}>
            <Icon path={mdiOpenInNew} />
            Admin console
          </a>
        )}
        <button
          className="button primary"
          disabled={devices.length === MAX_DEVICE_COUNT}
          onClick={addDevice}>
          <Icon path={mdiPlus} />
          Add device
        </button>
      </header>
      <main>
        {devices.map((device, index) => (
          <DeviceCard
            key={device.id}
            device={device}
            name={`Device ${index + 1}`}
            hasOtherDevices={devices.length > 1}
          />
        ))}
      </main>
    </>
  );
};

export default PreviewPage;
