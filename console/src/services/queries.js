import {keepPreviousData, queryOptions} from '@tanstack/react-query';
import {sortByText} from '../domain/text';
import {fetchChannels} from './api/channelRequests';
import {fetchPanel} from './api/panelRequests';
import {fetchRecorderStatus, fetchRecordings} from './api/recordingRequests';
import {fetchServerInfo, fetchSettings} from './api/settingsRequests';
import {fetchUsers} from './api/userRequests';

// The first element of each query key is the `resource` of the event that invalidates the query.

export const usersQuery = queryOptions({
  queryKey: ['users'],
  queryFn: async () => sortByText(await fetchUsers(), 'displayName'),
});

export const channelsQuery = queryOptions({
  queryKey: ['channels'],
  queryFn: async () => sortByText(await fetchChannels(), 'name'),
});

export const createPanelQuery = userId =>
  queryOptions({
    queryKey: ['panels', userId],
    queryFn: () => fetchPanel(userId),
  });

export const createRecordingsQuery = params =>
  queryOptions({
    queryKey: ['recordings', 'list', params],
    queryFn: () => fetchRecordings(params),
    placeholderData: keepPreviousData,
  });

export const recorderStatusQuery = queryOptions({
  queryKey: ['recordings', 'status'],
  queryFn: fetchRecorderStatus,
});

export const settingsQuery = queryOptions({
  queryKey: ['settings', 'values'],
  queryFn: fetchSettings,
});

export const serverInfoQuery = queryOptions({
  queryKey: ['settings', 'serverInfo'],
  queryFn: fetchServerInfo,
});
