import {create} from 'zustand';

export const PublicationState = Object.freeze({
  CONNECTING: 'connecting',
  PUBLISHING: 'publishing',
  RECONNECTING: 'reconnecting',
  FAILED: 'failed',
});

/**
 * The feeds that this tab publishes, as `{channel, inputLabel, state,
 * failureMessage}`. A failed publication stays until the user dismisses it.
 */
export const usePublicationStore = create(() => ({publicationByChannelId: {}}));

export const isPublicationActive = publication =>
  publication !== undefined && publication.state !== PublicationState.FAILED;

export const selectIsPublishing = state =>
  Object.values(state.publicationByChannelId).some(isPublicationActive);

export const updatePublication = (channelId, changes) =>
  usePublicationStore.setState(({publicationByChannelId}) => ({
    publicationByChannelId: {
      ...publicationByChannelId,
      [channelId]: {...publicationByChannelId[channelId], ...changes},
    },
  }));

export const removePublication = channelId =>
  usePublicationStore.setState(state => {
    const {[channelId]: removed, ...publicationByChannelId} =
      state.publicationByChannelId;
    return {publicationByChannelId};
  });
