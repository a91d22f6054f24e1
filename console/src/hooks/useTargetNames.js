import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {channelsQuery, usersQuery} from '../services/queries';

/** Returns a Map from every channel id and user id to its name. */
export const useTargetNames = () => {
  const {data: channels} = useQuery(channelsQuery);
  const {data: users} = useQuery(usersQuery);
  return useMemo(
    () =>
      new Map([
        ...(channels ?? []).map(channel => [channel.id, channel.name]),
        ...(users ?? []).map(user => [user.id, user.displayName]),
      ]),
    [channels, users],
  );
};
