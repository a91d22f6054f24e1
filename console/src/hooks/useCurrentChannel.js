import {useQuery} from '@tanstack/react-query';
import {channelsQuery} from '../services/queries';

/** Returns the cached version of `channel`, or else `channel`. Needs no session. */
export const useCurrentChannel = channel => {
  const {data: channels} = useQuery({...channelsQuery, enabled: false});
  return channels?.find(({id}) => id === channel.id) ?? channel;
};
