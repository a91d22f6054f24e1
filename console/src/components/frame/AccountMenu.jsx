import {Button, Menu, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {mdiAccountCircleOutline, mdiLogout} from '@mdi/js';
import {useQuery} from '@tanstack/react-query';
import {usersQuery} from '../../services/queries';
import {signOut} from '../../services/sessionService';
import {
  selectIsPublishing,
  usePublicationStore,
} from '../../stores/publicationStore';
import {
  selectHasUnsavedChanges,
  useUnsavedChangesStore,
} from '../../stores/unsavedChangesStore';
import ConfirmDialog from '../common/ConfirmDialog';
import Icon from '../common/Icon';

const AccountMenu = ({user}) => {
  const {data: users} = useQuery(usersQuery);
  const {displayName, username} = users?.find(({id}) => id === user.id) ?? user;
  const isPublishing = usePublicationStore(selectIsPublishing);
  const hasUnsavedChanges = useUnsavedChangesStore(selectHasUnsavedChanges);
  const [isConfirming, confirmation] = useDisclosure(false);

  return (
    <>
      <Menu>
        <Menu.Target>
          <Button
            variant="default"
            radius="xl"
            px={10}
            maw={240}
            aria-label={`Account of ${displayName}`}>
            <Icon path={mdiAccountCircleOutline} size={22} />
            <Text
              span
              inherit
              dir="auto"
              lh="md"
              px={8}
              truncate
              visibleFrom="xs">
              {displayName}
            </Text>
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>Signed in as {username}</Menu.Label>
          <Menu.Item
            leftSection={<Icon path={mdiLogout} />}
            onClick={
              isPublishing || hasUnsavedChanges ? confirmation.open : signOut
            }>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={confirmation.close}>
          {isPublishing && (
            <div>
              This computer stops publishing, and listeners lose the feed.
            </div>
          )}
          {hasUnsavedChanges && <div>Your unsaved changes are discarded.</div>}
        </ConfirmDialog>
      )}
    </>
  );
};

export default AccountMenu;
