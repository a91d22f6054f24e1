import {ServerEvent} from '@cuedial/protocol';
import {createIdleTally} from '../../media/routing/listenerView.js';

const isSameTally = (tally, otherTally) =>
  otherTally !== undefined &&
  tally.ifbInUse === otherTally.ifbInUse &&
  tally.hasSignal === otherTally.hasSignal &&
  tally.talkerIds.join() === otherTally.talkerIds.join();

/** Sends `talk:state`: a snapshot for each new connection or panel version, then changes. */
export const createTally = ({graph, replies, feeds}) => {
  const sentStates = new WeakMap();

  const sendTally = connection => {
    const {userId, gate} = connection;
    const {version} = gate.getPanel();
    const replyUserId = replies.getReplyUserId(userId);
    const tallies = graph.listTally(userId, feeds.hasSignal);
    const talliesByKeyId = new Map(tallies.map(tally => [tally.keyId, tally]));
    const sent = sentStates.get(connection);
    sentStates.set(connection, {version, replyUserId, talliesByKeyId});

    const snapshot = sent?.version !== version;
    const keys = snapshot
      ? tallies
      : [
          ...tallies.filter(
            tally => !isSameTally(tally, sent.talliesByKeyId.get(tally.keyId)),
          ),
          ...[...sent.talliesByKeyId.keys()]
            .filter(keyId => !talliesByKeyId.has(keyId))
            .map(createIdleTally),
        ];
    if (snapshot || keys.length > 0 || replyUserId !== sent.replyUserId) {
      connection.emit(ServerEvent.TALK_STATE, {snapshot, keys, replyUserId});
    }
  };

  return {sendTally};
};
