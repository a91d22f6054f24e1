import {Box, Divider, Input, Paper, Text} from '@mantine/core';
import {useState} from 'react';
import {filterUsers} from '../../domain/text';
import {describePanelOwner} from '../../domain/vocabulary';
import SearchInput from '../common/SearchInput';
import UserCheckbox from './UserCheckbox';

/** `value` holds the ids of the selected users, including those that the search hides. */
const UserChecklist = ({users, value, error, onChange}) => {
  const [searchText, setSearchText] = useState('');
  const matchingUsers = filterUsers(users, searchText);
  const matchingIds = matchingUsers.map(user => user.id);

  const setSelection = (userIds, isSelected) => {
    const otherIds = value.filter(id => !userIds.includes(id));
    onChange(isSelected ? [...otherIds, ...userIds] : otherIds);
  };

  return (
    <Input.Wrapper error={error}>
      <SearchInput
        label="Search users"
        value={searchText}
        onChange={setSearchText}
        onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
      />
      <Paper radius="md" mt={8}>
        {matchingUsers.length === 0 ? (
          <Text size="sm" c="dimmed" ta="center" p="md">
            {users.length === 0
              ? 'There is nobody else yet. Add them on the Users page.'
              : 'No user matches. Try another name.'}
          </Text>
        ) : (
          <>
            <UserCheckbox
              name={searchText ? 'Select all matches' : 'Select all'}
              detail={`${value.length} of ${users.length} selected`}
              checked={matchingIds.every(id => value.includes(id))}
              onChange={event =>
                setSelection(matchingIds, event.target.checked)
              }
            />
            <Divider />
            <Box mah="34dvh" style={{overflowY: 'auto'}}>
              {matchingUsers.map(user => (
                <UserCheckbox
                  key={user.id}
                  name={user.displayName}
                  detail={describePanelOwner(user.role, user.keyCount)}
                  checked={value.includes(user.id)}
                  onChange={event =>
                    setSelection([user.id], event.target.checked)
                  }
                />
              ))}
            </Box>
          </>
        )}
      </Paper>
    </Input.Wrapper>
  );
};

export default UserChecklist;
