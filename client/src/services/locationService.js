import {ClientEvent} from '@cuedial/protocol';

export const createLocationService = ({realtime, notices}) => ({
  /** Stores the label on the server, which announces it in presence. `null` removes the label. */
  async saveLocationLabel(locationLabel) {
    await realtime.request(ClientEvent.PRESENCE_SET, {locationLabel});
    notices.showNotice({
      title: locationLabel === null ? 'Location removed' : 'Location saved',
      tone: 'info',
    });
  },
});
