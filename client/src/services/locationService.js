import {ClientEvent} from '@cuedial/protocol';

export const createLocationService = ({realtime, notices}) => {
  let draft = null;

  /** Stores the label on the server, which announces it in presence. `null` removes the label. */
  const saveLocationLabel = async locationLabel => {
    const submittedDraft = draft;
    await realtime.sendRequest(ClientEvent.PRESENCE_SET, {locationLabel});
    if (draft === submittedDraft) {
      draft = null;
    }
    notices.showNotice({
      title: locationLabel === null ? 'Location removed' : 'Location saved',
      tone: 'info',
    });
  };

  return {
    saveLocationLabel,

    /** Returns the typed text that the server does not have yet, or null. */
    getDraft: () => draft,

    setDraft(text) {
      draft = text;
    },

    /** Saves the draft, if any. A failure keeps it and shows a notice; this never rejects. */
    async submitDraft() {
      if (draft === null) {
        return;
      }
      try {
        await saveLocationLabel(draft.trim() || null);
      } catch (error) {
        notices.showNotice({
          title: 'Location not saved',
          detail: error.message,
          tone: 'error',
        });
      }
    },

    stop() {
      draft = null;
    },
  };
};
