import {Button, Menu, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {mdiChevronDown, mdiLogout} from '@mdi/js';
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
            maw="min(40vw, 15rem)"
            aria-label={`Account of ${displayName}`}
            rightSection={<Icon path={mdiChevronDown} />}>
            <Text span inherit dir="auto" lh="md" truncate>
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
