import {create} from 'zustand';

/** Saved on the device per server and user. */
export const useSettingsStore = create(() => ({
  /** 'dial', 'grid' or 'ifb'; null selects the panel's initial layout. */
  layout: null,
  /** Read with `getKeySettings`. */
  keySettings: {},
  programLevel: 0.8,
  vadEnabled: false,
  vadThresholdDb: -35,
  vadHangMs: 800,
  /** The audio route that the user chose last, or null. */
  route: null,
  /** `{id, name}` of the paired Bluetooth button, or null. */
  pttButton: null,
}));

export const updateSettings = changes => useSettingsStore.setState(changes);
