import {Table} from '@mantine/core';
import {useCompactLayout} from '../../hooks/useCompactLayout';
import UserRow from './UserRow';

const UserTable = ({users, openDialog}) => {
  const isCompact = useCompactLayout();
  const hasIconActions = useCompactLayout('md');

  return (
    <Table aria-label="Users">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Name</Table.Th>
          {!isCompact && (
            <>
              <Table.Th w={128}>Role</Table.Th>
              <Table.Th w={108}>Panel</Table.Th>
            </>
          )}
          <Table.Th w={{base: 80, sm: '16%', md: 200}} px={0}>
            Status
          </Table.Th>
          <Table.Th w={hasIconActions ? 100 : 244} aria-label="Actions" />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {users.map(user => (
          <UserRow
            key={user.id}
            user={user}
            isCompact={isCompact}
            hasIconActions={hasIconActions}
            openDialog={openDialog}
          />
        ))}
      </Table.Tbody>
    </Table>
  );
};

export default UserTable;
