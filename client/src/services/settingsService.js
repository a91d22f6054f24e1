import {resetStore} from '../stores/resetStore';
import {updateSettings, useSettingsStore} from '../stores/settingsStore';

/** Loads the account's settings at sign-in and saves every change. */
export const createSettingsService = ({platform}) => {
  const {keyValueStorage, crashReporter} = platform;
  let pendingWrite = Promise.resolve();
  let unsubscribeSettings = null;

  // A slider changes the settings faster than storage writes them, so only the latest is written.
  const createWriter = storageKey => {
    let latestSettings = null;
    return settings => {
      latestSettings = settings;
      pendingWrite = pendingWrite
        .then(
          () =>
            settings === latestSettings &&
            keyValueStorage.setItem(storageKey, JSON.stringify(settings)),
        )
        .catch(crashReporter.captureError);
    };
  };

  return {
    async start({storagePrefix}) {
      const storageKey = `${storagePrefix}settings`;
      try {
        await pendingWrite;
        updateSettings({
          ...JSON.parse(await keyValueStorage.getItem(storageKey)),
        });
      } finally {
        unsubscribeSettings = useSettingsStore.subscribe(
          createWriter(storageKey),
        );
      }
    },

    stop() {
      unsubscribeSettings();
      resetStore(useSettingsStore);
    },
  };
};
