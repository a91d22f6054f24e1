import {Box, Paper, Text} from '@mantine/core';
import {useState} from 'react';
import {filterUsers} from '../../domain/text';
import SearchInput from '../common/SearchInput';
import PanelOwnerLink from './PanelOwnerLink';

const PanelOwnerList = ({users, selectedUserId}) => {
  const [searchText, setSearchText] = useState('');
  const matchingUsers = filterUsers(users, searchText);

  return (
    <Paper
      component="section"
      aria-label="Panel owners"
      flex="none"
      pos={{md: 'sticky'}}
      top="calc(var(--app-shell-header-offset) + 1rem)"
      w={{base: '100%', md: 264}}>
      <SearchInput
        label="Search users"
        p={8}
        value={searchText}
        onChange={setSearchText}
      />
      <Box
        px={8}
        mb={8}
        mah={{md: 'calc(100dvh - var(--app-shell-header-offset) - 10.75rem)'}}
        style={{overflowY: 'auto'}}>
        {matchingUsers.map(user => (
          <PanelOwnerLink
            key={user.id}
            user={user}
            isSelected={user.id === selectedUserId}
          />
        ))}
        {matchingUsers.length === 0 && (
          <Text size="sm" c="dimmed" ta="center" p="md">
            No user matches. Try another name.
          </Text>
        )}
      </Box>
    </Paper>
  );
};

export default PanelOwnerList;
