import {ServerEvent} from '@cuedial/protocol';
import {usePresenceStore} from '../stores/presenceStore';
import {resetStore} from '../stores/resetStore';

const indexRecords = (records, idField) =>
  Object.fromEntries(records.map(record => [record[idField], record]));

const applyUpdate = ({snapshot, users, removedUserIds = [], channels}) =>
  usePresenceStore.setState(presence => {
    const usersById = {
      ...(snapshot ? {} : presence.usersById),
      ...indexRecords(users, 'userId'),
    };
    removedUserIds.forEach(userId => delete usersById[userId]);
    return {
      usersById,
      channelsById: channels
        ? indexRecords(channels, 'id')
        : presence.channelsById,
    };
  });

/** Mirrors the server's presence snapshot and changes into the presence store. */
export const createPresenceService = ({realtime}) => {
  realtime.subscribe(ServerEvent.PRESENCE_UPDATE, applyUpdate);
  return {stop: () => resetStore(usePresenceStore)};
};
