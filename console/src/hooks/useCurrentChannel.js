import {useQuery} from '@tanstack/react-query';
import {channelsQuery} from '../services/queries';

/** Returns the latest version of `channel`, or `channel` itself once it has been deleted. */
export const useCurrentChannel = channel => {
  const {data: channels} = useQuery(channelsQuery);
  return channels?.find(({id}) => id === channel.id) ?? channel;
};
