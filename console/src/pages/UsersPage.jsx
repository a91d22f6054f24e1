import {useQuery} from '@tanstack/react-query';
import AddButton from '../components/common/AddButton';
import Page from '../components/common/Page';
import QueryBoundary from '../components/common/QueryBoundary';
import SetupGuide from '../components/users/SetupGuide';
import UserDialog from '../components/users/UserDialog';
import UserDirectory from '../components/users/UserDirectory';
import {useDialog} from '../hooks/useDialog';
import {channelsQuery, usersQuery} from '../services/queries';

const UsersPage = () => {
  const queries = [useQuery(usersQuery), useQuery(channelsQuery)];
  const [dialog, openDialog] = useDialog();
  const addUser = () => openDialog(UserDialog);

  return (
    <Page
      title="Users"
      action={<AddButton onClick={addUser}>Add user</AddButton>}>
      <QueryBoundary queries={queries} subject="the users">
        {(users, channels) => (
          <>
            <SetupGuide users={users} channels={channels} onAddUser={addUser} />
            <UserDirectory users={users} openDialog={openDialog} />
          </>
        )}
      </QueryBoundary>
      {dialog}
    </Page>
  );
};

export default UsersPage;
