import {create} from 'zustand';

export const usePanelStore = create(() => ({
  /** As in `panelSchema`; null until the first load. */
  panel: null,
  hasLoadFailed: false,
  /** `{talkerIds, ifbInUse, hasSignal}` by key id. An entry is replaced only when it changes. */
  tallyByKeyId: {},
  /** The last user who talked directly to this one. */
  replyUserId: null,
  /** Program attenuation in dB while this talent's IFB is in use, otherwise null. */
  duckDb: null,
  /** A key that the panel screen should reveal. */
  focusedKeyId: null,
}));
