import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import {colors} from '../theme';
import {waitUntilActive} from './appState';
import {requestNotificationAccess} from './permissions';

const CHANNEL_ID = 'intercom-status';
const NOTIFICATION_ID = 'intercom-status';
/** Android discards updates beyond five a second, which could leave a wrong LIVE state showing. */
const MIN_UPDATE_INTERVAL_MS = 250;

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK_TYPE,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE_TYPE,
} = AndroidForegroundServiceType;

/** Notifee renders a title and a body as HTML. */
const escapeHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

export function createBackgroundService() {
  /** The status that the running service shows, or null. */
  let shownStatus = null;

  // JavaScript timers run in the background only while this promise is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // Notifee requires a handler, although a press only opens the app.
  notifee.onBackgroundEvent(async () => {});

  async function prepareNotification() {
    await requestNotificationAccess();
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Intercom status',
      // Lock screens hide a lower importance by default. The channel has no sound.
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      badge: false,
    });
  }

  return {
    /** Calls to showStatus and stop must not overlap. */
    async showStatus(status) {
      const {title, text, isLive, hasMicrophoneAccess} = status;
      if (!shownStatus) {
        await prepareNotification();
      }
      // Android throws when an app in the background starts the service or changes its types.
      if (hasMicrophoneAccess !== shownStatus?.hasMicrophoneAccess) {
        await waitUntilActive();
      }
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: escapeHtml(title),
        body: escapeHtml(text),
        android: {
          channelId: CHANNEL_ID,
          asForegroundService: true,
          // The microphone type throws without the microphone permission.
          foregroundServiceTypes: hasMicrophoneAccess
            ? [PLAYBACK_TYPE, MICROPHONE_TYPE]
            : [PLAYBACK_TYPE],
          smallIcon: 'ic_notification',
          color: isLive ? colors.red : colors.blue,
          colorized: isLive,
          ongoing: true,
          onlyAlertOnce: true,
          autoCancel: false,
          visibility: AndroidVisibility.PUBLIC,
          pressAction: {id: 'default'},
        },
      });
      shownStatus = status;
      await new Promise(resolve => setTimeout(resolve, MIN_UPDATE_INTERVAL_MS));
    },

    async stop() {
      shownStatus = null;
      await notifee.stopForegroundService();
    },
  };
}
