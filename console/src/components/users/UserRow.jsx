import {Anchor, Group, Table, Text} from '@mantine/core';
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
  const roleLabel = ROLES[user.role].label;

  return (
    <Table.Tr>
      <Table.Td>
        <ItemSummary
          leading={!isCompact && <UserAvatar user={user} />}
          name={user.displayName}
          detail={
            <Text inherit truncate>
              {isCompact ? roleLabel : user.username}
            </Text>
          }
        />
      </Table.Td>
      {!isCompact && (
        <>
          <Table.Td>{roleLabel}</Table.Td>
          <Table.Td>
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
        </>
      )}
      <Table.Td px={0}>
        <UserStatus user={user} presence={presence} />
      </Table.Td>
      <Table.Td>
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
