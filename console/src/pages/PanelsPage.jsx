import {Box, Button, Group, Paper} from '@mantine/core';
import {mdiChevronLeft, mdiViewGridOutline} from '@mdi/js';
import {useQuery} from '@tanstack/react-query';
import {Link, useParams} from 'react-router';
import Icon from '../components/common/Icon';
import Page from '../components/common/Page';
import QueryBoundary from '../components/common/QueryBoundary';
import StateMessage from '../components/common/StateMessage';
import PanelLoader from '../components/panels/PanelLoader';
import PanelOwnerList from '../components/panels/PanelOwnerList';
import {useCompactLayout} from '../hooks/useCompactLayout';
import {usersQuery} from '../services/queries';

/** Shows the user list beside the editor, or one of the two on a narrow screen. */
const PanelsPage = () => {
  const {userId} = useParams();
  const query = useQuery(usersQuery);
  const owner = query.data?.find(user => user.id === userId);
  const isCompact = useCompactLayout('md');
  const hasList = !isCompact || !userId;
  const hasEditor = !isCompact || Boolean(userId);

  return (
    <Page
      title="Key panels"
      action={
        !hasList && (
          <Button
            component={Link}
            to="/panels"
            variant="default"
            leftSection={<Icon path={mdiChevronLeft} />}>
            All panels
          </Button>
        )
      }>
      <QueryBoundary queries={[query]} subject="the users">
        {users => (
          <Group align="flex-start" wrap="nowrap">
            {hasList && (
              <PanelOwnerList users={users} selectedUserId={userId} />
            )}
            {hasEditor && (
              <Box flex={1} miw={0}>
                {owner ? (
                  <PanelLoader key={owner.id} owner={owner} />
                ) : (
                  <Paper>
                    <StateMessage
                      icon={mdiViewGridOutline}
                      title={
                        userId
                          ? 'This user no longer exists'
                          : 'Every user has a panel'
                      }
                      description="Choose a user to set whom they talk and listen to."
                    />
                  </Paper>
                )}
              </Box>
            )}
          </Group>
        )}
      </QueryBoundary>
    </Page>
  );
};

export default PanelsPage;
