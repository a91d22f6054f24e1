import {
  PublicationState,
  removePublication,
  updatePublication,
} from '../../stores/publicationStore';
import {createIngestToken} from '../api/channelRequests';
import {openAudioInput} from './audioInput';
import {createFeedPublisher} from './feedPublisher';

// Publishers live outside React, so that they keep running across pages. They use ingest tokens,
// so a session that expires or is ended elsewhere does not take a feed off air.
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
