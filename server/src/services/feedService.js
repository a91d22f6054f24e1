import {randomUUID} from 'node:crypto';
import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {RelayEvent} from '../media/relayClient.js';
import {readIngestOffer} from '../media/sdp/ingestSdp.js';
import {BusEvent} from './eventBus.js';

/** Time for a new publisher to connect and send audio before another may replace it. */
const RESERVATION_MS = 2000;

/** Admits one publisher per program channel, and tracks which feeds have signal. */
export function createFeedService({relay, bus, channels, logger}) {
  const publishersByChannelId = new Map();
  const channelIdsWithSignal = new Set();
  let revocationCount = 0;

  function setSignal(channelId, hasSignal) {
    if (channelIdsWithSignal.has(channelId) === hasSignal) {
      return;
    }
    if (hasSignal) {
      channelIdsWithSignal.add(channelId);
    } else {
      channelIdsWithSignal.delete(channelId);
    }
    logger.info({channelId, hasSignal}, 'Program feed signal changed');
    bus.emit(BusEvent.FEED_SIGNAL_CHANGED, {channelId, hasSignal});
  }

  const routeToTap = (channelId, sourceIds) =>
    relay.applyRouting({taps: [{tapId: channelId, sourceIds}]});

  const isCurrentPublisher = (channelId, publisherId) =>
    publishersByChannelId.get(channelId)?.publisherId === publisherId;

  async function removePublisher(channelId) {
    if (publishersByChannelId.delete(channelId)) {
      relay.closeIngest(channelId);
      setSignal(channelId, false);
      await routeToTap(channelId, []);
    }
  }

  async function authenticatePublisher(channelId, token) {
    // A token that was revoked during the query may still have matched, so the query is repeated.
    let countBeforeQuery;
    do {
      countBeforeQuery = revocationCount;
      await channels.authenticateIngest(channelId, token);
    } while (countBeforeQuery !== revocationCount);
  }

  function handleRevocation({channelId}) {
    revocationCount += 1;
    return removePublisher(channelId);
  }

  bus.on(BusEvent.INGEST_TOKEN_REVOKED, handleRevocation);
  bus.on(BusEvent.CHANNEL_DELETED, handleRevocation);
  relay.on(RelayEvent.EXITED, () => {
    publishersByChannelId.clear();
    channelIdsWithSignal.forEach(channelId => setSignal(channelId, false));
  });
  relay.on(RelayEvent.SIGNAL_CHANGED, ({sourceId, hasSignal}) => {
    const publisher = publishersByChannelId.get(sourceId);
    if (publisher) {
      publisher.reservedUntilMs = 0;
      setSignal(sourceId, hasSignal);
    }
  });

  return {
    hasSignal: channelId => channelIdsWithSignal.has(channelId),

    /** Replaces a publisher that has stopped sending; refuses while one sends or is connecting. */
    async addPublisher({channelId, token, offerSdp}) {
      await authenticatePublisher(channelId, token);
      const offer = readIngestOffer(offerSdp);
      if (
        channelIdsWithSignal.has(channelId) ||
        publishersByChannelId.get(channelId)?.reservedUntilMs >
          performance.now()
      ) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          'Another publisher is sending to this feed',
        );
      }
      const publisherId = randomUUID();
      publishersByChannelId.set(channelId, {
        publisherId,
        reservedUntilMs: performance.now() + RESERVATION_MS,
      });
      try {
        const [answerSdp] = await Promise.all([
          relay.createIngest(channelId, offer),
          routeToTap(channelId, [channelId]),
        ]);
        return {publisherId, answerSdp};
      } catch (error) {
        // The reservation would refuse the publisher's own retry.
        if (isCurrentPublisher(channelId, publisherId)) {
          await removePublisher(channelId);
        }
        throw error;
      }
    },

    async deletePublisher({channelId, token, publisherId}) {
      await authenticatePublisher(channelId, token);
      if (!isCurrentPublisher(channelId, publisherId)) {
        throw new ProtocolError(
          ErrorCode.NOT_FOUND,
          'This WHIP session has already ended',
        );
      }
      await removePublisher(channelId);
    },

    close: () =>
      Promise.all([...publishersByChannelId.keys()].map(removePublisher)),
  };
}
