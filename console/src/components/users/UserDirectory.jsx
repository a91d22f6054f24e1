import {Button, Group, Paper} from '@mantine/core';
import {useSetState} from '@mantine/hooks';
import {mdiAccountSearchOutline} from '@mdi/js';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {clampPageNumber} from '../../domain/pagination';
import {filterUsers} from '../../domain/text';
import {usePresenceStore} from '../../stores/presenceStore';
import ListPagination from '../common/ListPagination';
import SearchInput from '../common/SearchInput';
import StateMessage from '../common/StateMessage';
import StatusFilter from './StatusFilter';
import UserTable from './UserTable';

const PAGE_SIZE = 50;
const INITIAL_FILTER = {searchText: '', status: 'all', pageNumber: 1};

const UserDirectory = ({users, openDialog}) => {
  const [filter, updateFilter] = useSetState(INITIAL_FILTER);
  const {searchText, status} = filter;
  const searchedUsers = useMemo(
    () => filterUsers(users, searchText),
    [users, searchText],
  );
  const matchingUsers = usePresenceStore(
    useShallow(state =>
      searchedUsers.filter(
        user => status === 'all' || state.presenceByUserId[user.id]?.[status],
      ),
    ),
  );
  const totalCount = matchingUsers.length;
  const pageNumber = clampPageNumber(filter.pageNumber, PAGE_SIZE, totalCount);

  return (
    <>
      <Group gap="sm">
        <SearchInput
          label="Search users"
          flex="1 1 12rem"
          value={searchText}
          onChange={text => updateFilter({searchText: text, pageNumber: 1})}
        />
        <StatusFilter
          userCount={users.length}
          value={status}
          onChange={value => updateFilter({status: value, pageNumber: 1})}
        />
      </Group>
      <Paper>
        {totalCount > 0 ? (
          <UserTable
            users={matchingUsers.slice(
              (pageNumber - 1) * PAGE_SIZE,
              pageNumber * PAGE_SIZE,
            )}
            openDialog={openDialog}
          />
        ) : (
          <StateMessage
            icon={mdiAccountSearchOutline}
            title={searchText ? 'No user matches' : `Nobody is ${status}`}
            description={
              searchText
                ? 'Try another name or username.'
                : 'This list updates by itself.'
            }>
            <Button
              variant="default"
              onClick={() => updateFilter(INITIAL_FILTER)}>
              Show all users
            </Button>
          </StateMessage>
        )}
      </Paper>
      <ListPagination
        pageNumber={pageNumber}
        pageSize={PAGE_SIZE}
        totalCount={totalCount}
        onChange={value => updateFilter({pageNumber: value})}
      />
    </>
  );
};

export default UserDirectory;
