import {Anchor, Group, Table} from '@mantine/core';
import {memo} from 'react';
import {Link} from 'react-router';
import {formatCount} from '../../domain/text';
import {ROLES} from '../../domain/vocabulary';
import {usePresenceStore} from '../../stores/presenceStore';
import ItemSummary from '../common/ItemSummary';
import CloseMicrophoneButton from './CloseMicrophoneButton';
import UserAvatar from './UserAvatar';
import UserMenu from './UserMenu';
import UserStatus from './UserStatus';

/** Subscribes to its own user's presence, so that a key press renders one row. */
const UserRow = ({user, isCompact, hasIconActions, openDialog}) => {
  const presence = usePresenceStore(state => state.presenceByUserId[user.id]);
  const status = <UserStatus user={user} presence={presence} />;

  return (
    <Table.Tr>
      <Table.Td>
        <ItemSummary
          leading={!isCompact && <UserAvatar user={user} />}
          name={user.displayName}
          detail={
            isCompact ? (
              <Group gap={8} wrap="nowrap">
                {status}
              </Group>
            ) : (
              user.username
            )
          }
        />
      </Table.Td>
      {!isCompact && (
        <>
          <Table.Td px={0}>{ROLES[user.role].label}</Table.Td>
          <Table.Td px={0}>
            <Anchor
              component={Link}
              to={`/panels/${user.id}`}
              display="block"
              size="sm"
              py="sm">
              {user.keyCount === 0
                ? 'Add keys'
                : formatCount(user.keyCount, 'key')}
            </Anchor>
          </Table.Td>
          <Table.Td px={0}>{status}</Table.Td>
        </>
      )}
      <Table.Td w={isCompact ? 100 : undefined}>
        <Group gap={4} justify="flex-end" wrap="nowrap">
          {presence?.talking && (
            <CloseMicrophoneButton user={user} isIconOnly={hasIconActions} />
          )}
          <UserMenu user={user} openDialog={openDialog} />
        </Group>
      </Table.Td>
    </Table.Tr>
  );
};

export default memo(UserRow);
