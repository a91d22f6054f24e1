import {Table} from '@mantine/core';
import {useCompactLayout} from '../../hooks/useCompactLayout';
import UserRow from './UserRow';

const UserTable = ({users, openDialog}) => {
  const isCompact = useCompactLayout();
  const hasIconActions = useCompactLayout('md');

  return (
    <Table aria-label="Users">
      {!isCompact && (
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Name</Table.Th>
            <Table.Th w={{base: 108, md: 128}} px={0}>
              Role
            </Table.Th>
            <Table.Th w={{base: 80, md: 104}} px={0}>
              Panel
            </Table.Th>
            <Table.Th w={{base: 112, md: 180}} px={0}>
              App status
            </Table.Th>
            <Table.Th w={hasIconActions ? 104 : 248} aria-label="Actions" />
          </Table.Tr>
        </Table.Thead>
      )}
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
