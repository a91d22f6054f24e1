import {
  PublicationState,
  removePublication,
  updatePublication,
} from '../../stores/publicationStore';
import {getSession} from '../../stores/sessionStore';
import {createIngestToken} from '../api/channelRequests';
import {openAudioInput} from './audioInput';
import {createFeedPublisher} from './feedPublisher';

// Publishers live outside React, so that they keep running across pages.
const publisherByChannelId = new Map();

export const stopPublication = channelId => {
  publisherByChannelId.get(channelId)?.close();
  publisherByChannelId.delete(channelId);
  removePublication(channelId);
};

export const stopAllPublications = () =>
  [...publisherByChannelId.keys()].forEach(stopPublication);

export const startPublication = async ({channel, deviceId}) => {
  // The input opens first, because the new token disconnects the feed's current publisher.
  const input = await openAudioInput(deviceId);
  const token = await createIngestToken(channel.id).catch(error => {
    input.close();
    throw error;
  });
  if (!getSession()) {
    input.close();
    return;
  }

  stopPublication(channel.id);
  updatePublication(channel.id, {
    channel,
    inputLabel: input.track.label,
    state: PublicationState.CONNECTING,
    failureMessage: null,
  });
  publisherByChannelId.set(
    channel.id,
    createFeedPublisher({
      channelId: channel.id,
      token,
      initialInput: input,
      onStateChange: changes => updatePublication(channel.id, changes),
    }),
  );
};

export const getPublicationPeakLevel = channelId =>
  publisherByChannelId.get(channelId)?.getPeakLevel() ?? 0;
