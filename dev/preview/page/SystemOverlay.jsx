import {mdiLock, mdiPhoneInTalk, mdiVibrate, mdiVolumeHigh} from '@mdi/js';
import {useStore} from 'zustand';
import Icon from './Icon';
import MicrophoneAccessSwitch from './MicrophoneAccessSwitch';

/** What the operating system draws over the app. */
const SystemOverlay = ({phone: {hardware, indicators}}) => {
  const {isLocked, hasPhoneCall} = useStore(hardware);
  const {
    notification,
    vibrationCount,
    areSystemSettingsOpen,
    isAudioSuspended,
  } = useStore(indicators);
  return (
    <>
      {areSystemSettingsOpen && (
        <div className="system-screen">
          <h2>System settings</h2>
          <div className="system-card">
            <MicrophoneAccessSwitch hardware={hardware} />
          </div>
          <button
            className="button"
            onClick={() => indicators.setState({areSystemSettingsOpen: false})}>
            Back to Cuedial
          </button>
        </div>
      )}
      {isLocked && (
        <div className="system-screen">
          <Icon path={mdiLock} size={44} />
          <h2>Locked</h2>
          {notification && (
            <div className="system-card" data-live={notification.isLive}>
              <b>{notification.title}</b>
              <div>{notification.text}</div>
            </div>
          )}
          <button
            className="button"
            onClick={() => hardware.setState({isLocked: false})}>
            Unlock
          </button>
        </div>
      )}
      {hasPhoneCall && (
        <div className="system-card phone-call">
          <Icon path={mdiPhoneInTalk} size={24} />
          <b>Phone call</b>
          <button
            className="button danger"
            onClick={() => hardware.setState({hasPhoneCall: false})}>
            End call
          </button>
        </div>
      )}
      {vibrationCount > 0 && (
        <div key={vibrationCount} className="vibration" aria-hidden="true">
          <Icon path={mdiVibrate} size={28} />
        </div>
      )}
      {isAudioSuspended && (
        <div className="system-screen sound-prompt">
          {/* Any click on the page resumes the audio, so the button needs no handler. */}
          <button className="button primary">
            <Icon path={mdiVolumeHigh} />
            Turn on sound
          </button>
        </div>
      )}
    </>
  );
};

export default SystemOverlay;
